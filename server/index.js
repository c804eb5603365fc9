import { createApp } from './app.js';
import { readSettings } from './config/settings.js';
import { listen } from './listen.js';
import { openServices } from './services/index.js';

// Serves the accounts API, and the web app too when `webRoot` names its export.
export async function startServer({ env = process.env, webRoot, log = console.log } = {}) {
  const settings = readSettings(env);
  const services = await openServices(settings, log);
  try {
    const listener = await listen(createApp({ settings, services, webRoot, log }), settings);
    let closing;
    const close = () => (closing ??= listener.close().finally(services.close));
    return { url: listener.url, close };
  } catch (error) {
    await services.close();
    throw error;
  }
}

// startServer for a command line: it owns the process's signals and exit code.
export async function runServer({ log = console.log, ...options } = {}) {
  let server;
  try {
    server = await startServer({ ...options, log });
  } catch (error) {
    console.error(`The server did not start: ${error.message}`);
    process.exit(1);
  }

  // `on`, not `once`: under npm, one Ctrl+C arrives twice.
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, async () => {
      await server.close();
      process.exit(0);
    });
  }
  log(`Ready at ${server.url}`);
  return server;
}
