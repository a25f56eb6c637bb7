import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

export interface SquaresProps {
  side: number;
  /** How many squares fit along a side. */
  count: number;
  path: string;
}

export function Squares({ side, count, path }: SquaresProps): ReactElement {
  return (
    <Svg width={side} height={side} viewBox={`0 0 ${count} ${count}`}>
      <Path d={path} fill="black" />
    </Svg>
  );
}
