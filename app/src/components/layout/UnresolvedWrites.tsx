import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { size, space } from '@/constants/theme';
import { useListedWrites } from '@/hooks/useListedWrites';
import { View } from '../elements';
import { WriteNotice } from '../form/WriteNotice';

/** Says what became of a save whose form never heard, one at a time, on whichever screen is in view. */
export function UnresolvedWrites(): ReactElement | null {
  const writes = useListedWrites().filter(({ isKept }) => !isKept);
  // One that the server cannot tell about must not hide the others.
  const write = writes.find(({ state }) => state !== 'unanswered') ?? writes[0];
  if (!useIsFocused() || !write) return null;
  return (
    <View style={styles.strip}>
      <WriteNotice key={write.key} write={write} />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    position: 'relative',
    zIndex: 2,
    width: '100%',
    maxWidth: size.content,
    alignSelf: 'center',
    paddingHorizontal: space.m,
    paddingTop: space.s,
  },
});
