#!/usr/bin/env node
import { fileURLToPath } from 'node:url';
import { runServer } from '../server/index.js';

await runServer({ webRoot: fileURLToPath(new URL('../mobile/dist', import.meta.url)) });
