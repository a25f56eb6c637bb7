import type { Columns } from '@timesheet/domain/paste/headings';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/layout/Stack';
import { PickerChip } from '@/components/PickerChip';
import { Text } from '@/components/Text';
import { useLocale } from '@/hooks/useLocale';
import type { TextKey } from '@/locales';

interface Props<Field extends string> {
  labels: Record<Field, TextKey>;
  columns: Columns<Field>;
  samples: { heading: string; cell: string }[];
  onChange(columns: Columns<Field>): void;
}

/** Each column under its own heading or first cell, with what it is taken for. */
export function ColumnChoices<Field extends string>({
  labels,
  columns,
  samples,
  onChange,
}: Props<Field>): ReactElement {
  const { t } = useLocale();
  const options = [
    ...(Object.keys(labels) as Field[]).map((value) => ({ value, label: t(labels[value]) })),
    { value: null, label: t('paste.notUsed') },
  ];
  const choose = (index: number, picked: Field | null): void =>
    onChange(columns.map((field, at) => (at === index ? picked : field === picked ? null : field)));

  return (
    <Column gap="xs">
      <Text variant="label" color="muted" role="heading" aria-level={3}>
        {t('paste.columns')}
      </Text>
      <Row wrap>
        {samples.map(
          ({ heading, cell }, index) =>
            !!(heading || cell) && (
              <Column key={index} gap="xs" style={styles.column}>
                <Text variant="caption" color="muted" numberOfLines={1}>
                  {heading || cell}
                </Text>
                <PickerChip<Field | null>
                  title={heading || t('paste.column', { number: index + 1 })}
                  options={options}
                  value={columns[index]}
                  onPick={(picked) => choose(index, picked)}
                />
              </Column>
            ),
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ column: { maxWidth: 200 } });
