import type { ReactElement } from 'react';
import { type StyleProp, type ViewStyle } from 'react-native';
import { inkOn, radius, size, space, type Tone } from '@/constants/theme';
import { themedStyles, useTheme } from '@/hooks/useTheme';
import { haptics } from '@/services/haptics';
import { View } from './elements';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Segment<Value> {
  value: Value;
  label: string;
  /** When the label is a symbol. */
  accessibleName?: string;
  /** Fills the segment with this colour when it is chosen. */
  tone?: Tone;
}

interface Props<Value> {
  /** The group's accessible name. */
  label: string;
  segments: readonly Segment<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
  /** The segments switch between the views of a page. */
  tabs?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Segmented<Value extends string | number>(props: Props<Value>): ReactElement {
  const { label, segments, value, onChange, tabs, disabled, style } = props;
  const theme = useTheme();
  const styles = useStyles();
  const tabStop = segments.find((segment) => segment.value === value) ?? segments[0];
  return (
    <View role={tabs ? 'tablist' : 'radiogroup'} aria-label={label} style={[styles.track, style]}>
      {segments.map(({ tone, ...segment }) => {
        const isChosen = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            {...(tabs ? { role: 'tab', 'aria-selected': isChosen } : { role: 'radio', 'aria-checked': isChosen })}
            aria-label={segment.accessibleName}
            disabled={disabled}
            isTabStop={segment.value === tabStop?.value}
            onPress={() => {
              haptics.selected();
              onChange(segment.value);
            }}
            style={[
              styles.segment,
              isChosen && styles.chosen,
              isChosen && tone && { backgroundColor: theme[tone].solid },
            ]}
          >
            <Text
              variant={segment.accessibleName ? 'strong' : 'label'}
              color={isChosen ? (tone ? inkOn(tone) : 'text') : 'muted'}
              align="center"
            >
              {segment.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  track: { flexDirection: 'row', backgroundColor: theme.track, borderRadius: radius.m },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: size.touch,
    minHeight: size.touch,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.m,
    borderWidth: 2,
    borderColor: theme.track,
  },
  chosen: { backgroundColor: theme.scheme === 'dark' ? theme.grey.solid : theme.card },
}));
