import type { GivenProject } from '@timesheet/domain/given/contract';
import type { ReactElement } from 'react';
import { View } from '@/components/elements';
import { Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { radius } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { themedStyles } from '@/hooks/useTheme';

/** How far several jobs are. One in progress fills half its share of the bar; a single job's status says enough. */
export function JobProgress({ project }: { project: GivenProject }): ReactElement | null {
  const { t } = useLocale();
  const styles = useStyles();
  const { jobs, jobs_done, jobs_in_progress } = project;
  if (jobs < 2) return null;
  return (
    <Row>
      <View style={styles.track}>
        <View style={[styles.done, { flexGrow: jobs_done }]} />
        <View style={[styles.inProgress, { flexGrow: jobs_in_progress / 2 }]} />
        <View style={{ flexGrow: jobs - jobs_done - jobs_in_progress / 2 }} />
      </View>
      <Text variant="small" color="muted">
        {t('given.progress', { done: jobs_done, jobs })}
      </Text>
    </Row>
  );
}

const useStyles = themedStyles((theme) => ({
  track: {
    flex: 1,
    flexDirection: 'row',
    height: 6,
    borderRadius: radius.pill,
    overflow: 'hidden',
    backgroundColor: theme.track,
  },
  done: { backgroundColor: theme.green.fill },
  inProgress: { backgroundColor: theme.blue.fill },
}));
