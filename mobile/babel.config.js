const { join } = require('node:path');

const OURS = ['src', '../books/src'].map((folder) => join(__dirname, folder));
const isOurs = (file) => OURS.some((folder) => file?.startsWith(folder));

module.exports = {
  presets: ['babel-preset-expo'],
  // Each of our imports runs when it is first used. That keeps screens and schemas off the
  // start-up path. Metro's inlineRequires alone does so only for named imports.
  overrides: [
    {
      test: isOurs,
      presets: [
        ['babel-preset-expo', { disableImportExportTransform: false, lazyImports: () => true }],
      ],
    },
  ],
  // Bundles only the Paper components that the app imports.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
