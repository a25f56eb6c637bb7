import { readFileSync } from 'node:fs';
import { minVersion, satisfies } from 'semver';
import { expect, test } from 'vitest';

const read = (file) => JSON.parse(readFileSync(file, 'utf8'));

test('every locked package supports each Node that package.json names, so npm warns of none', () => {
  const lines = read('package.json').engines.node.split('||');
  const nodes = [...lines.map((line) => minVersion(line).version), process.versions.node];
  const unsupported = Object.entries(read('package-lock.json').packages).flatMap(([path, { engines }]) =>
    nodes.filter((node) => !satisfies(node, engines?.node ?? '*')).map((node) => `${path} on ${node}`),
  );
  expect(unsupported).toEqual([]);
});
