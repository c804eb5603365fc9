import { runServer } from './index.js';

await runServer();
