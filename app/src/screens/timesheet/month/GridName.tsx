import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';

const fitsUpTo = 14;

/** One line that gives way in the middle, since people who share a first name differ at the end. */
export function GridName({ person: { name, active } }: { person: { name: string; active: boolean } }): ReactElement {
  const text = {
    variant: 'label',
    color: active ? 'text' : 'muted',
    numberOfLines: 1,
    maxFontSizeMultiplier: 1.2,
  } as const;
  if (name.length <= fitsUpTo) return <Text {...text}>{name}</Text>;
  const cut = Math.max(name.lastIndexOf(' '), name.length - 9);
  return (
    <Row gap="none" accessible aria-label={name} role="group">
      <Text {...text} style={styles.start}>
        {name.slice(0, cut)}
      </Text>
      <Text {...text} style={styles.end}>
        {name.slice(cut).replaceAll(' ', '\u00a0')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ start: { flexShrink: 1 }, end: { flexShrink: 0 } });
