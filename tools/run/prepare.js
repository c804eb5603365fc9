// npm runs this before it packs, and before it installs from git: both must ship the web app.
// It also runs after `npm ci`, which needs no build.
if (process.env.npm_command !== 'ci') {
  await import('./install.js');
  (await import('./buildWeb.js')).buildWeb();
}
