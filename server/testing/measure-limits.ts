// Prints how long each route holds the database, at a tenth of the limits and at the limits.
import { limits } from '@timesheet/domain/api/fields';
import { buildServer } from '../../scripts/build-server.js';
import { useHeavily } from './heavy-use';

await buildServer();
const tenth = await useHeavily(limits.bulkRows / 10, { withLongTexts: true });
const whole = await useHeavily(limits.bulkRows, { withLongTexts: true });
const slowestFirst = [...whole].sort(([, a], [, b]) => b.milliseconds - a.milliseconds);
console.log(
  '| Request | A tenth, ms | At the limits, ms | Rows read, a tenth | Rows read |\n| --- | --- | --- | --- | --- |',
);
for (const [name, { milliseconds, rows }] of slowestFirst) {
  console.log(`| ${name} | ${tenth.get(name).milliseconds} | ${milliseconds} | ${tenth.get(name).rows} | ${rows} |`);
}
