import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { View } from '@/components/elements';
import { Icon } from '@/components/Icon';
import { Bar } from '@/components/layout/Bar';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { radius, size, space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { themedStyles, useIsWide } from '@/hooks/useTheme';
import { openTab } from './open-tab';
import { Rail } from './Rail';
import { tabs, type TabName } from './routes';

/** The tabs along the bottom, or a side rail in a wide window. */
export function TabBar(props: BottomTabBarProps): ReactElement {
  const { state, insets } = props;
  const { t } = useLocale();
  const styles = useStyles();
  if (useIsWide()) return <Rail {...props} />;
  return (
    <Bar
      role="navigation"
      style={[styles.bar, { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <View role="tablist" aria-label={t('tabs.label')} style={styles.barItems}>
        {state.routes.map((route, index) => {
          const name = route.name as TabName;
          const isSelected = index === state.index;
          const color = isSelected ? 'blue' : 'muted';
          const { icon } = tabs[name];
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              onPress={() => openTab(props, index)}
              style={styles.barItem}
            >
              <View style={[styles.tile, isSelected && styles.selected]}>
                <Icon name={isSelected ? icon : `${icon}-outline`} size={22} color={color} />
              </View>
              <Text variant="small" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
                {t(`tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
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
}));
