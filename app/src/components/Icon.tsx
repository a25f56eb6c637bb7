import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { BareText, View } from './elements';
import { useTextColors, type TextColor } from './Text';

export type IconName = keyof typeof Ionicons.glyphMap;

export function Icon({
  name,
  size = 20,
  color = 'muted',
}: {
  name: IconName;
  size?: number;
  color?: TextColor;
}): ReactElement {
  // The font is loaded at launch. The library's component would check that again for each icon.
  return (
    <BareText aria-hidden allowFontScaling={false} style={[styles.icon, useTextColors()[color], { fontSize: size }]}>
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </BareText>
  );
}

/** An icon on a rounded, tinted square. */
export function IconTile({
  name,
  tone = 'blue',
  size = 36,
}: {
  name: IconName;
  tone?: Tone;
  size?: number;
}): ReactElement {
  const backgroundColor = useTheme()[tone].tint;
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, backgroundColor, borderRadius: Math.min(size * 0.3, radius.l) },
      ]}
    >
      <Icon name={name} size={size * 0.55} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { fontFamily: Ionicons.getFontFamily(), userSelect: 'none' },
  tile: { alignItems: 'center', justifyContent: 'center' },
});
