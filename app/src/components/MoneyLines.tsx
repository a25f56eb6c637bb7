import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale } from '@/hooks/useLocale';
import type { MoneyFigure } from '@/utils/work-figures';
import { Row } from './layout/Stack';
import { Text } from './Text';

/** Labelled amounts under each other, which lead to the last one. */
export function MoneyLines({ figures, brief }: { figures: MoneyFigure[]; brief?: boolean }): ReactElement {
  const locale = useLocale();
  const { money } = brief ? locale.brief : locale;
  return (
    <>
      {figures.map(({ label, value }, index) => {
        const isLast = index === figures.length - 1;
        return (
          <Row key={label}>
            <Text variant={isLast ? 'strong' : 'body'} color={isLast ? 'text' : 'muted'} style={styles.label}>
              {label}
            </Text>
            <Text variant={isLast ? 'strong' : 'body'} tabular>
              {money(value)}
            </Text>
          </Row>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 } });
