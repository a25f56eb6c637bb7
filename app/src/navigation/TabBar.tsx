import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Bar } from '@/components/layout/Bar';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { radius, size, space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { themedStyles, useIsWide } from '@/hooks/useTheme';
import { tabs, type TabName } from './routes';

/** The tabs along the bottom, or as a side rail in a wide window. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useLocale();
  const styles = useStyles();
  const isWide = useIsWide();

  const items = state.routes.map((route, index) => {
    const name = route.name as TabName;
    const isSelected = index === state.index;
    const color = isSelected ? 'blue' : 'muted';
    const { icon } = tabs[name];
    function open(): void {
      // The event takes the tab that is already open back to its first screen.
      navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
      if (!isSelected) navigation.navigate(name);
    }
    return (
      <Touchable
        key={route.key}
        role="tab"
        aria-selected={isSelected}
        onPress={open}
        style={isWide ? [styles.railItem, isSelected && styles.selected] : styles.barItem}
      >
        <View style={!isWide && [styles.tile, isSelected && styles.selected]}>
          <Icon name={isSelected ? icon : `${icon}-outline`} size={22} color={color} />
        </View>
        <Text variant={isWide ? 'strong' : 'small'} color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {t(`tabs.${name}`)}
        </Text>
      </Touchable>
    );
  });

  return isWide ? (
    <View role="navigation" style={[styles.rail, { paddingTop: insets.top + space.m, marginLeft: insets.left }]}>
      <View role="tablist" aria-label={t('tabs.label')} style={styles.railItems}>
        {items}
      </View>
    </View>
  ) : (
    <Bar
      role="navigation"
      style={[styles.bar, { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <View role="tablist" aria-label={t('tabs.label')} style={styles.barItems}>
        {items}
      </View>
    </Bar>
  );
}

const useStyles = themedStyles((theme) => ({
  bar: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  barItems: {
    flexDirection: 'row',
    height: size.tabBar,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: theme.line,
  },
  barItem: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, outlineOffset: -2 },
  tile: { width: size.touch, height: space.xl, borderRadius: radius.m, alignItems: 'center', justifyContent: 'center' },
  selected: { backgroundColor: theme.blue.tint },
  rail: { width: size.rail, paddingHorizontal: space.m - space.xs, backgroundColor: theme.card },
  railItems: { gap: space.xs },
  railItem: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m - space.xs,
    minHeight: size.touch,
    paddingHorizontal: space.m - space.xs,
    borderRadius: radius.m,
  },
}));
