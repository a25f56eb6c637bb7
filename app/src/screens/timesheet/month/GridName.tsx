import { shortNames } from '@timesheet/domain/timesheet/short-names';
import { useMemo, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { View } from '@/components/elements';
import { Text } from '@/components/Text';
import { typeScale } from '@/constants/theme';
import { widthOf } from '@/documents/text-width';

const mostFontScale = 1.2;
/** The app's semibold is this much wider than the fonts of a document. */
const boldness = 1.06;

/** What each name is shown as, in a column with this much room for text. */
export function useShortNames(people: readonly { name: string }[], width: number): Map<string, string> {
  const em = typeScale.label.fontSize * Math.min(useWindowDimensions().fontScale, mostFontScale) * boldness;
  return useMemo(
    () =>
      shortNames(
        people.map(({ name }) => name),
        (text) => widthOf(text) * em <= width,
      ),
    [people, em, width],
  );
}

interface Props {
  person: { name: string; active: boolean };
  shown: string | undefined;
}

export function GridName({ person: { name, active }, shown = name }: Props): ReactElement {
  const text = (
    <Text variant="label" color={active ? 'text' : 'muted'} numberOfLines={1} maxFontSizeMultiplier={mostFontScale}>
      {shown}
    </Text>
  );
  return shown === name ? (
    text
  ) : (
    <View accessible aria-label={name} role="group">
      {text}
    </View>
  );
}
