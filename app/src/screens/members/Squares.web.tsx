import type { ReactElement } from 'react';
import type { SquaresProps } from './Squares';

/** Without react-native-svg: shared with the charts, it would be added to the first page. */
export function Squares({ side, count, path }: SquaresProps): ReactElement {
  return (
    <svg width={side} height={side} viewBox={`0 0 ${count} ${count}`}>
      <path d={path} fill="black" />
    </svg>
  );
}
