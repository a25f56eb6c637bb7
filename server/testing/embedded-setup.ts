import { migratedArchive } from './databases';

// Else each of the first test files would make it.
export async function setup() {
  await migratedArchive();
}
