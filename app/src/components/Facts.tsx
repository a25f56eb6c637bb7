import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/layout/Stack';
import { Text } from './Text';

interface Fact {
  label: string;
  value: string;
}

/** Labelled values under each other, for a last look before a save. */
export function Facts({ facts }: { facts: (Fact | false)[] }): ReactElement {
  return (
    <Column role="status">
      {facts.map(
        (fact, index) =>
          fact && (
            <Row key={index}>
              <Text color="muted" style={styles.label}>
                {fact.label}
              </Text>
              <Text variant="strong" align="right" tabular style={styles.value}>
                {fact.value}
              </Text>
            </Row>
          ),
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ label: { flexGrow: 1, flexShrink: 1 }, value: { flexShrink: 1 } });
