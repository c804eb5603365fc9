// The plain Node packages, run as native ES modules. The app has its own config in mobile/.
const project = (name) => ({
  displayName: name,
  roots: [`<rootDir>/${name}`],
  testMatch: ['**/*.test.js'],
  transform: {},
});

export default { projects: ['books', 'server', 'tools'].map(project), testTimeout: 30000 };
