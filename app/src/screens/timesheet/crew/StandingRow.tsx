import type { PersonDay } from '@timesheet/domain/timesheet/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { DayMark } from '@/components/DayMark';
import { Column, Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { describeDay } from '../wording';
import { RowAction } from './RowAction';

interface Props {
  person: PersonDay;
  onOpen(): void;
  onOverwrite?(): void;
  onOtherHalf?(): void;
}

/** What stands on a person's day. */
export function StandingRow({ person: { name, entry }, onOpen, onOverwrite, onOtherHalf }: Props): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const what = entry && describeDay(locale, entry);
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
      {onOtherHalf ? (
        <RowAction label={t('timesheet.crew.otherHalf')} onPress={onOtherHalf} />
      ) : (
        onOverwrite && <RowAction label={t('timesheet.overwrite')} onPress={onOverwrite} />
      )}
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
