import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';

export function openTab({ state, navigation }: BottomTabBarProps, index: number): void {
  const route = state.routes[index];
  if (!route) return;
  // The event takes the tab that is already open back to its first screen.
  navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
  if (index !== state.index) navigation.navigate(route.name);
}
