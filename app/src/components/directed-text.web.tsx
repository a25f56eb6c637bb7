import { isOneRun, runsOf } from '@timesheet/domain/text/direction';
import type * as onPhones from './directed-text';

// Markup leaves copied text clean, and `dir="auto"` passes over what is inside a `bdi`.
export const directedText: typeof onPhones.directedText = (text) => {
  const runs = runsOf(text);
  if (!runs) return text;
  return runs.map((run, index) =>
    run.isRightToLeft && !isOneRun(runs) ? <bdi key={index}>{run.text}</bdi> : run.text,
  );
};
