import './install.js';
import { buildWeb } from './buildWeb.js';

buildWeb();
// Imported late, since the server's libraries may only just have been installed.
await import('../serve.js');
