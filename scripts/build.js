import { buildServer } from './build-server.js';
import { buildWeb } from './build-web.js';

await Promise.all([buildServer(), buildWeb()]);
