import type { Columns } from '@timesheet/domain/paste/columns';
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
  /** The field that several columns may make up together. */
  addedUp: Field | undefined;
  /** With the columns that change, by their places. */
  onChange(changed: Record<number, Field | null>): void;
}

/** Each column under its own heading or first cell, with what it is taken for. */
export function ColumnChoices<Field extends string>({
  labels,
  columns,
  samples,
  addedUp,
  onChange,
}: Props<Field>): ReactElement {
  const { t } = useLocale();
  const options = [
    ...(Object.keys(labels) as Field[]).map((value) => ({ value, label: t(labels[value]) })),
    ...(addedUp && columns.includes(addedUp) ? [{ value: '+' as const, label: t('paste.addedToPrice') }] : []),
    { value: null, label: t('paste.notUsed') },
  ];
  function choose(index: number, picked: Field | '+' | null): void {
    const former = columns.flatMap((field, at) => (field && field === picked ? [[at, null] as const] : []));
    onChange({ ...Object.fromEntries(former), [index]: picked === '+' ? (addedUp ?? null) : picked });
  }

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
                <PickerChip<Field | '+' | null>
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
