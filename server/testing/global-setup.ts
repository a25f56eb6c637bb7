import { buildServer } from '../../scripts/build-server.js';

// The embedded engine's worker runs from its bundle.
export async function setup() {
  await buildServer();
}
