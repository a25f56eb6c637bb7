import { defineConfig } from 'vitest/config';

// Packs the product, and installs it outside the checkout.
export default defineConfig({ test: { include: ['server/install/*.test.ts'], testTimeout: 900_000 } });
