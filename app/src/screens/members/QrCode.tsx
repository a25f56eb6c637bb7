import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { encode } from 'uqr';
import { View } from '@/components/elements';
import { radius } from '@/constants/theme';
import { Squares } from './Squares';

const side = 208;

/** Black on white in both themes, since many scanners cannot read the reverse. */
export function QrCode({ text, label }: { text: string; label: string }): ReactElement {
  const { size, data } = useMemo(() => encode(text, { border: 4, ecc: 'M' }), [text]);
  const squares = data.flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : ''))).join('');
  return (
    <View accessible role="img" aria-label={label} style={styles.paper}>
      <Squares side={side} count={size} path={squares} />
    </View>
  );
}

const styles = StyleSheet.create({ paper: { alignSelf: 'center', borderRadius: radius.m, backgroundColor: 'white' } });
