import type { PersonDay } from '@timesheet/domain/timesheet/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { DayMark } from '@/components/DayMark';
import { Column, Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { joinFacts } from '@/utils/join-facts';
import { describeEntry } from '../wording';
import { RowAction } from './RowAction';

interface Props {
  person: PersonDay;
  onOpen(): void;
  onOverwrite?(): void;
}

/** What stands on a person's day. */
export function StandingRow({ person: { name, entry }, onOpen, onOverwrite }: Props): ReactElement {
  const locale = useLocale();
  const { t, money } = locale;
  const what = entry && joinFacts(describeEntry(locale, entry), entry.amount && money(entry.amount));
  const content = (
    <>
      {entry && <DayMark dayType={entry.day_type} />}
      <Column grow gap="none">
        <Text variant="strong" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="small" color="muted">
          {what ? t('timesheet.alreadyEntered', { what }) : t('timesheet.notEntered')}
        </Text>
      </Column>
    </>
  );
  if (!onOverwrite) return <Row style={styles.standing}>{content}</Row>;
  return (
    <Row gap="none">
      <Touchable onPress={onOpen} style={[styles.standing, styles.grow]}>
        {content}
      </Touchable>
      <RowAction label={t('timesheet.overwrite')} onPress={onOverwrite} />
    </Row>
  );
}

const styles = StyleSheet.create({
  standing: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    minHeight: 64,
    padding: space.s,
    outlineOffset: -2,
  },
  grow: { flex: 1, minWidth: 0 },
});
