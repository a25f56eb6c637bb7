import type { Cells } from '@timesheet/domain/paste/list';
import type { PastedRow } from '@timesheet/domain/paste/rows';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CheckRow } from '@/components/CheckRow';
import { FieldFrame } from '@/components/form/FieldFrame';
import { Input } from '@/components/form/Input';
import { Column, Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { joinFacts } from '@/utils/join-facts';
import type { Target } from './target';

interface Props<Field extends string, Saved> {
  target: Target<Field, Saved>;
  pasted: PastedRow<Field, Saved>;
  mended: Cells<Field>;
  onMend(cells: Cells<Field>): void;
  onKeep(isKept: boolean): void;
}

/** A row as it will be saved. A cell that cannot be read is typed again here. */
export function PreviewRow<Field extends string, Saved>(props: Props<Field, Saved>): ReactElement {
  const { target, pasted, mended, onMend, onKeep } = props;
  const { t, money, problem } = useLocale();
  const { kind, labels } = target;
  const { row, cells, problems, isLeftOut, marks, dispute } = pasted;
  const place = t('paste.row', { number: pasted.line.number });
  const name = (row && kind.nameOf(row)) ?? cells[kind.label];
  const amount = row && kind.sums[0].ofRow(row);
  const toMend = (Object.keys(labels) as Field[]).filter((field) => field in problems || field in mended);
  const warning = joinFacts(
    ...marks.map((mark) => t(`paste.marks.${mark}`)),
    dispute && dispute.own !== amount && t('paste.otherTotal', { amount: money(dispute.own) }),
  );
  const state = row ? target.factsOf(row) : joinFacts(place, !pasted.isBad && t('paste.waits'));

  return (
    <Column gap="none">
      <Row>
        <CheckRow
          grow
          label={name || place}
          caption={isLeftOut ? t('paste.leftOut') : state}
          checked={!isLeftOut}
          onChange={onKeep}
        />
        {amount && !isLeftOut && (
          <Text variant="strong" tabular>
            {money(amount)}
          </Text>
        )}
      </Row>
      {!isLeftOut && (
        <Column style={styles.marks}>
          {pasted.isMisaligned && (
            <Text variant="caption" color="red">
              {t('paste.misaligned')}
            </Text>
          )}
          {toMend.map((field) => {
            const code = problems[field];
            return (
              <FieldFrame key={field} label={t(labels[field])} error={code && problem({ code })}>
                <Input
                  aria-label={`${t(labels[field])}, ${place}`}
                  autoCorrect={false}
                  value={cells[field] ?? ''}
                  onChangeText={(text) => onMend({ ...mended, [field]: text })}
                  error={!!code}
                />
              </FieldFrame>
            );
          })}
          {!!warning && (
            <Text variant="caption" color="orange">
              {warning}
            </Text>
          )}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ marks: { paddingLeft: space.xl + space.xs } });
