import type { CrewMember } from '@timesheet/domain/timesheet/contract';
import { lacksHalf, type CrewGroup } from '@timesheet/domain/timesheet/crew-groups';
import type { ReactElement } from 'react';
import { View } from '@/components/elements';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { size, space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { themedStyles } from '@/hooks/useTheme';
import { joinFacts } from '@/utils/join-facts';
import { rowEdge } from './row-edge';

interface Props {
  group: Exclude<CrewGroup, 'own'>;
  people: readonly CrewMember[];
  site: string | null;
  isUnfolded: boolean;
  onToggle(): void;
}

export function GroupHeading({ group, people, site, isUnfolded, onToggle }: Props): ReactElement {
  const { t, quantity } = useLocale();
  const styles = useStyles();
  const halves = people.filter((person) => lacksHalf(person, site)).length;
  const folds = group === 'elsewhere';
  const title = (
    <Text variant="label" color="muted" style={styles.title}>
      {joinFacts(
        t(`timesheet.crew.${group}`),
        folds && quantity(people.length),
        halves > 0 && t('timesheet.crew.halfDays', { count: halves }),
      )}
    </Text>
  );
  if (!folds) return <View style={styles.heading}>{title}</View>;
  return (
    <Touchable aria-expanded={isUnfolded} onPress={onToggle} style={[styles.heading, styles.fold]}>
      {title}
      <Icon name={isUnfolded ? 'chevron-up' : 'chevron-down'} size={18} />
    </Touchable>
  );
}

const useStyles = themedStyles((theme) => ({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: rowEdge,
    paddingVertical: space.s,
    backgroundColor: theme.track,
  },
  fold: { minHeight: size.touch, outlineOffset: -2 },
  title: { flex: 1 },
}));
