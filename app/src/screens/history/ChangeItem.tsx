import type { Change, ChangePart } from '@timesheet/domain/history/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from '@/components/Chip';
import { IconTile } from '@/components/Icon';
import { Column, Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { joinFacts } from '@/utils/join-facts';
import { ChangedRow } from './ChangedRow';
import { describePart, describeRow, rowCount, undoWording } from './describe-change';

const tiles = {
  create: { name: 'add', tone: 'green' },
  update: { name: 'create', tone: 'blue' },
  delete: { name: 'trash', tone: 'red' },
  undo: { name: 'arrow-undo', tone: 'orange' },
} as const;

interface Props {
  change: Change;
  canUndo: boolean;
  onUndo(): void;
  onShowAll(): void;
}

const isCutShort = ({ count, rows }: ChangePart): boolean => count > rows.length;

/** Everything that one request did, at the same height whether it saved three rows or five hundred. */
export function ChangeItem({ change, canUndo, onUndo, onShowAll }: Props): ReactElement {
  const locale = useLocale();
  const { t, instant } = locale;
  const { parts, undo, in_the_way } = change;
  const hasMore = parts.some(isCutShort);
  const total = rowCount(change);
  const wording = undoWording(change);

  return (
    <Row role="article" style={styles.item}>
      <IconTile {...tiles[change.undoes ? 'undo' : (parts[0]?.action ?? 'update')]} />
      <Column grow>
        {parts.map((part) => (
          <Column key={part.entity + part.action} gap="xs">
            <Text variant="strong">{describePart(locale, part)}</Text>
            {part.rows.map((row) => (
              <ChangedRow key={row.id} row={row} />
            ))}
          </Column>
        ))}
        <Text variant="small" color="muted">
          {joinFacts(change.changed_by_name, instant(change.at), undo === 'done' && t(wording.since))}
        </Text>
        {in_the_way && (
          <Text variant="small" color="muted">
            {t('history.inTheWay', { what: describeRow(locale, in_the_way).subject })}
          </Text>
        )}
        {(hasMore || undo === 'possible') && (
          <Row wrap>
            {hasMore && <Chip label={t('history.showAll', { total })} onPress={onShowAll} />}
            {undo === 'possible' && (
              <Chip icon="arrow-undo" tone="orange" label={t(wording.button)} disabled={!canUndo} onPress={onUndo} />
            )}
          </Row>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  item: { alignItems: 'flex-start', gap: space.m - space.xs, padding: space.m },
});
