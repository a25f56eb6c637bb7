import type { ReactElement, ReactNode } from 'react';
import { IconButton } from './Button';
import { Column, Row } from './layout/Stack';

interface Props {
  previousLabel: string;
  nextLabel: string;
  onStep(by: -1 | 1): void;
  /** There is nothing after today. */
  isLast: boolean;
  children: ReactNode;
}

/** The day or month in view, between arrows to its neighbours. */
export function PeriodStepper({ previousLabel, nextLabel, onStep, isLast, children }: Props): ReactElement {
  return (
    <Row gap="none">
      <IconButton look="plain" icon="chevron-back" label={previousLabel} onPress={() => onStep(-1)} />
      <Column grow>{children}</Column>
      <IconButton look="plain" icon="chevron-forward" label={nextLabel} disabled={isLast} onPress={() => onStep(1)} />
    </Row>
  );
}
