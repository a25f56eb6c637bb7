import type { PersonDay } from '@timesheet/domain/timesheet/contract';
import {
  changeTicks,
  everyoneOf,
  isException,
  tickAll,
  withChange,
  type TickChange,
} from '@timesheet/domain/timesheet/crew-draft';
import { fullDay } from '@timesheet/domain/timesheet/rules';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CardSlice } from '@/components/Card';
import { CheckRow } from '@/components/CheckRow';
import { Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { useLocale } from '@/hooks/useLocale';
import { confirm } from '@/services/overlays';
import { setTicks, useTicks, type Place } from './drafts';
import { rowEdge } from './row-edge';
import { RowAction } from './RowAction';
import { SetAllSheet } from './SetAllSheet';

interface Props {
  place: Place;
  /** The site's own crew, or those whom a search found. */
  people: readonly PersonDay[];
  /** With the other groups, whose ticked people Set all also reaches. */
  inView: readonly PersonDay[];
  notStarted: number;
  isSearching: boolean;
  canEdit: boolean;
}

export function EveryoneRow({ place, people, inView, notStarted, isSearching, canEdit }: Props): ReactElement {
  const { t } = useLocale();
  const ticks = useTicks(place);
  const [isSetting, setIsSetting] = useState(false);

  const awaiting = everyoneOf(people, place.date);
  // Ticks that were left on another site are no part of this site's Everyone.
  const ticked = inView.filter(({ id }) => ticks[id] && ticks[id].project_id === undefined);
  const left = awaiting.filter(({ id }) => !canEdit || !ticks[id]).length;
  const status =
    left > 0
      ? t('timesheet.crew.notEntered', { count: left })
      : t(notStarted > 0 ? 'timesheet.crew.hadNotStarted' : 'timesheet.crew.allMarked', { count: notStarted });
  const targets = ticked.length > 0 ? ticked : awaiting;

  async function untickAll(): Promise<void> {
    const question = {
      title: t('common.discardTitle'),
      message: t('timesheet.crew.exceptionsGo'),
      confirmLabel: t('timesheet.crew.dropDraft'),
      destructive: true,
    };
    if (ticked.some(({ id }) => isException(ticks[id])) && !(await confirm(question))) return;
    setTicks(place, [], (now) => changeTicks(now, ticked, () => undefined));
  }

  function setAll(setting: TickChange): void {
    setTicks(place, targets, (now) => changeTicks(now, targets, (tick = fullDay) => withChange(tick, setting)));
    setIsSetting(false);
  }

  return (
    <CardSlice isFirst isLast={false}>
      <Row style={styles.row}>
        {canEdit && awaiting.length > 0 ? (
          <>
            <CheckRow
              grow
              label={t(isSearching ? 'timesheet.crew.everyoneFound' : 'timesheet.crew.everyone')}
              checked={left === 0}
              onChange={(checked) =>
                checked ? setTicks(place, awaiting, (now) => tickAll(now, awaiting)) : void untickAll()
              }
            />
            <Text variant="caption" color="muted" align="right" style={styles.left}>
              {left > 0 && status}
            </Text>
          </>
        ) : (
          <Text variant="strong" color={left > 0 ? 'muted' : 'green'} style={styles.status}>
            {status}
          </Text>
        )}
        {canEdit && targets.length > 0 && (
          <RowAction label={t('timesheet.crew.setAll')} onPress={() => setIsSetting(true)} />
        )}
      </Row>
      {isSetting && <SetAllSheet count={targets.length} onApply={setAll} onClose={() => setIsSetting(false)} />}
    </CardSlice>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, paddingLeft: rowEdge },
  status: { flex: 1 },
  left: { maxWidth: '28%' },
});
