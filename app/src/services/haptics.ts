import * as Haptics from 'expo-haptics';

export const haptics = {
  saved: (): void => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  selected: (): void => void Haptics.selectionAsync(),
};
