// First, so that a browser opens its database while the rest of the app loads.
import './src/storage/backend';
import { registerRootComponent } from 'expo';
import App from './App';
import { keepAppOffline } from './src/services/offline';

// The app generates no code at run time, which the server's content policy would refuse. Telling
// zod so here, not through z.config, keeps zod itself off the start-up path.
globalThis.__zod_globalConfig = { jitless: true };

registerRootComponent(App);
keepAppOffline();
