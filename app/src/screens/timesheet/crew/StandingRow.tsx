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
import { describeDay } from '../wording';
import { RowAction } from './RowAction';

interface Props {
  person: PersonDay;
  remark?: string;
  action?: { label: string; onPress(): void };
  onOpen(): void;
}

/** What stands on a person's day. */
export function StandingRow({ person: { name, entry }, remark, action, onOpen }: Props): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const what = entry && joinFacts(describeDay(locale, entry), remark);
  const content = (
    <>
      {entry && <DayMark dayType={entry.day_type} />}
      <Column grow gap="none">
        <Text variant="strong">{name}</Text>
        <Text variant="small" color="muted">
          {what ?? t('timesheet.notEntered')}
        </Text>
      </Column>
    </>
  );
  if (!entry) return <Row style={styles.standing}>{content}</Row>;
  return (
    <Row gap="none">
      <Touchable onPress={onOpen} style={[styles.standing, styles.grow]}>
        {content}
      </Touchable>
      {action && <RowAction {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  standing: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    minHeight: 56,
    padding: space.s,
    outlineOffset: -2,
  },
  grow: { flex: 1, minWidth: 0 },
});
