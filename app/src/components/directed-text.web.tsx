import { isOneRun, runsOf } from '@timesheet/domain/text/direction';
import type { ReactNode } from 'react';
import type * as onPhones from './directed-text';

const signAndSymbol = /([−+][₺$€£]\d)/;
const unbroken = { whiteSpace: 'nowrap' };

const joinSigns = (text: string): ReactNode =>
  signAndSymbol.test(text) && text.includes(' ')
    ? text.split(signAndSymbol).map((piece, index) =>
        index % 2 === 0 ? (
          piece
        ) : (
          <span key={index} style={unbroken}>
            {piece}
          </span>
        ),
      )
    : text;

// Markup leaves copied text clean, and `dir="auto"` passes over what is inside a `bdi`.
export const directedText: typeof onPhones.directedText = (text) => {
  const runs = runsOf(text);
  if (!runs) return joinSigns(text);
  return runs.map((run, index) =>
    run.isRightToLeft && !isOneRun(runs) ? <bdi key={index}>{run.text}</bdi> : joinSigns(run.text),
  );
};
