import type { ErrorCode } from '@timesheet/domain/api/errors';
import type { Period } from '@timesheet/domain/calendar/dates';
import { staffRoutes } from '@timesheet/domain/staff/contract';
import { withChange } from '@timesheet/domain/timesheet/crew-draft';
import { usualRanges } from '@timesheet/domain/timesheet/past-days';
import type { Weekdays } from '@timesheet/domain/timesheet/working-days';
import type { ReactElement } from 'react';
import { Card, SectionTitle } from '@/components/Card';
import { CheckField } from '@/components/form/CheckField';
import { DateField } from '@/components/form/DateField';
import { FieldFrame } from '@/components/form/FieldFrame';
import { PickField } from '@/components/form/PickField';
import { WeekdaysInput } from '@/components/form/WeekdaysInput';
import { Column, Row } from '@/components/layout/Stack';
import { Segmented } from '@/components/Segmented';
import { Text } from '@/components/Text';
import { space } from '@/constants/theme';
import { useAll } from '@/hooks/useApi';
import { useLocale } from '@/hooks/useLocale';
import { useToday } from '@/hooks/useMe';
import { useProjectOptions } from '@/hooks/useProjects';
import type { SaveForm } from '@/hooks/useSaveForm';
import { nameOf, useSearch } from '@/hooks/useSearch';
import { themedStyles } from '@/hooks/useTheme';
import { call } from '@/services/api';
import { joinFacts } from '@/utils/join-facts';
import { MarkFields } from '../MarkFields';
import { usually } from '../paint/usePainting';
import { movesDays, type PastDaysValues } from './values';

interface Props {
  form: SaveForm<PastDaysValues>;
  values: PastDaysValues;
  weekdays: Weekdays;
  /** What is wrong with the range. */
  problem: ErrorCode | undefined;
  /** The person's usual project, once it is known. */
  usualId: string | null | undefined;
  /** How many of the dates already have an entry, and how many of those a save would replace. */
  standing: number;
  replaced: number;
}

const dirty = { shouldDirty: true };
const rangeNames = ['thisWeek', 'lastWeek', 'thisMonth', 'lastMonth'] as const;

export function PastDaysFields({ form, values, weekdays, problem, usualId, standing, replaced }: Props): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const styles = useStyles();
  const ranges = usualRanges(useToday());
  const projects = useProjectOptions(t('common.noProject'));
  const usual = {
    value: usually,
    label: joinFacts(t('timesheet.pastDays.asUsual'), projects.find(({ value }) => value === usualId)?.label),
  };
  const people = useSearch(useAll(call(staffRoutes.list)).data, nameOf)
    .found.map(({ id, name, active }) => ({
      value: id,
      label: name,
      detail: active ? undefined : t('staff.inactive'),
    }))
    .sort((a, b) => Number(Boolean(a.detail)) - Number(Boolean(b.detail)));

  function setRange({ from, to }: Period): void {
    form.setValue('from', from, dirty);
    form.setValue('to', to, dirty);
  }

  return (
    <>
      <Card style={styles.card}>
        <PickField form={form} name="staff_id" label={t('timesheet.pastDays.person')} options={people} />
        <Segmented
          label={t('statement.period')}
          segments={rangeNames.map((value) => ({ value, label: t(`common.${value}`) }))}
          value={rangeNames.find((name) => ranges[name].from === values.from && ranges[name].to === values.to)}
          onChange={(name) => setRange(ranges[name])}
        />
        <FieldFrame error={problem && locale.problem({ code: problem })}>
          <Row wrap>
            {(['from', 'to'] as const).map((name) => (
              <Column key={name} style={styles.date}>
                <DateField form={form} name={name} label={t(`common.${name}`)} />
              </Column>
            ))}
          </Row>
        </FieldFrame>
        <FieldFrame label={t('timesheet.pastDays.weekdays')}>
          <WeekdaysInput value={weekdays} onChange={(ticked) => form.setValue('weekdays', ticked, dirty)} />
        </FieldFrame>
        <MarkFields
          mark={values.mark}
          onChange={(change) => form.setValue('mark', withChange(values.mark, change), dirty)}
        />
        {projects.length > 1 && (
          <PickField form={form} name="project_id" label={t('common.project')} options={[usual, ...projects]} />
        )}
      </Card>
      <SectionTitle title={t('timesheet.pastDays.preview')} />
      {standing > 0 && (
        <Card style={styles.warning}>
          <CheckField
            form={form}
            name="overwrite"
            label={t('timesheet.overwrite')}
            hint={
              replaced > 0
                ? t('timesheet.pastDays.standingReplaced', { count: replaced })
                : t('timesheet.pastDays.standingSkipped', { count: standing })
            }
          />
          {values.overwrite && projects.length > 1 && (
            <Text variant="caption" color="muted">
              {t(movesDays(values) ? 'timesheet.pastDays.movedToProject' : 'timesheet.pastDays.ownProject')}
            </Text>
          )}
        </Card>
      )}
    </>
  );
}

const useStyles = themedStyles((theme) => ({
  card: { gap: space.m - space.xs },
  date: { flexGrow: 1, flexBasis: 220 },
  warning: { paddingVertical: space.s, backgroundColor: theme.orange.tint },
}));
