import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';

const side = 208;

/** Black on white in both themes, since many scanners cannot read the reverse. */
export function QrCode({ text, label }: { text: string; label: string }): ReactElement {
  const { size, data } = useMemo(() => encode(text, { border: 4, ecc: 'M' }), [text]);
  const squares = data.flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : ''))).join('');
  return (
    <View accessible role="img" aria-label={label} style={{ alignSelf: 'center' }}>
      <Svg width={side} height={side} viewBox={`0 0 ${size} ${size}`}>
        <Rect width={size} height={size} rx={2} fill="white" />
        <Path d={squares} fill="black" />
      </Svg>
    </View>
  );
}
