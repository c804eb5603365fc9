import { registerRootComponent } from 'expo';
import App from './App';

// The server's content policy forbids the code that zod would generate. Setting this here, not
// through z.config, keeps zod itself off the start-up path.
globalThis.__zod_globalConfig = { jitless: true };

registerRootComponent(App);
