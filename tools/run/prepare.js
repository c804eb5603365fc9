// npm links the global folder to its temporary clone and then deletes the clone, so this kind of
// install cannot work. npm sets the second variable only while it prepares a git dependency.
if (process.env.npm_config_global === 'true' && process.env._PACOTE_NO_PREPARE_) {
  console.error(
    'npm cannot install this globally from git. Leave out -g, or give it a tarball from `npm pack`.',
  );
  process.exit(1);
}

// npm runs this before it packs, and before it installs from git: both must ship the web app.
// It also runs after `npm ci`, which needs no build.
if (process.env.npm_command !== 'ci') {
  await import('./install.js');
  (await import('./buildWeb.js')).buildWeb();
}
