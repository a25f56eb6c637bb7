import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { whileUnstacked } from '@/services/overlays';

/** Whether a sheet's screen is in front. On iOS it counts as such until the sheets over it have been taken down. */
export function useIsInFront(): boolean {
  const isFocused = useIsFocused();
  const [isHeld, setIsHeld] = useState(false);
  if (Platform.OS === 'ios' && isFocused && !isHeld) setIsHeld(true);
  useEffect(() => {
    if (isHeld && !isFocused) void whileUnstacked(() => setIsHeld(false));
  }, [isHeld, isFocused]);
  return isFocused || isHeld;
}
