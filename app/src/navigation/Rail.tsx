import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { View } from '@/components/elements';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { radius, size, space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useMe } from '@/hooks/useMe';
import { themedStyles } from '@/hooks/useTheme';
import { moduleGroups, moduleOf } from './modules';
import { openTab } from './open-tab';
import { showPage } from './pages';
import { reachableScreens } from './reachable';
import { tabs, type TabName } from './routes';

interface ItemProps {
  icon: IconName;
  label: string;
  isSelected: boolean;
  startsGroup?: boolean;
  onPress(): void;
}

function Item({ icon, label, isSelected, startsGroup, onPress }: ItemProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'blue' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.item, isSelected && styles.selected, startsGroup && styles.startsGroup]}
    >
      <Icon name={icon} size={20} color={color} />
      <Text variant="strong" color={color} maxFontSizeMultiplier={1.2} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** The tabs, and in place of More every module behind it. */
export function Rail(props: BottomTabBarProps): ReactElement {
  const { state, insets } = props;
  const { t } = useLocale();
  const styles = useStyles();
  const reachable = reachableScreens(useMe());
  const tab = state.routes[state.index];
  const stack =
    tab?.name === 'more'
      ? [...(tab.state?.routes.map(({ name }) => name) ?? [getFocusedRouteNameFromRoute(tab) ?? 'More'])]
      : [];
  const openModule = stack.reverse().map(moduleOf).find(Boolean);

  return (
    <View role="navigation" style={[styles.rail, { marginLeft: insets.left }]}>
      <ScrollView contentContainerStyle={[styles.items, { paddingTop: insets.top + space.m }]}>
        <View role="tablist" aria-label={t('tabs.label')}>
          {state.routes.map(({ key, name }, index) => {
            const { icon } = tabs[name as TabName];
            const isSelected = index === state.index;
            return (
              name !== 'more' && (
                <Item
                  key={key}
                  icon={isSelected ? icon : `${icon}-outline`}
                  label={t(`tabs.${name as TabName}`)}
                  isSelected={isSelected}
                  onPress={() => openTab(props, index)}
                />
              )
            );
          })}
          {moduleGroups.flatMap((group) =>
            group
              .filter(({ name }) => reachable.includes(name))
              .map(({ name, icon }, index) => (
                <Item
                  key={name}
                  icon={name === openModule ? icon : `${icon}-outline`}
                  label={t(`more.${name}`)}
                  isSelected={name === openModule}
                  startsGroup={index === 0}
                  // More stays underneath, for when the window is made narrow again.
                  onPress={() => showPage({ tab: 'more', routes: [{ name: 'More' }, { name }] })}
                />
              )),
          )}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  rail: { width: size.rail, backgroundColor: theme.card },
  items: { padding: space.m - space.xs },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m - space.xs,
    minHeight: size.touch,
    paddingHorizontal: space.m - space.xs,
    borderRadius: radius.m,
  },
  label: { flex: 1 },
  selected: { backgroundColor: theme.blue.tint },
  startsGroup: { marginTop: space.m - space.xs },
}));
