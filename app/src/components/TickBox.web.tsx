import { radius, size } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { View } from './elements';
import { Icon } from './Icon';
import type { TickBox as PhoneTickBox } from './TickBox';

// On the web expo-checkbox holds an input, which would be a second, nameless control inside the row.
export const TickBox: typeof PhoneTickBox = function TickBox({ checked }) {
  const styles = useStyles();
  return (
    <View style={[styles.box, checked && styles.checked]}>
      {checked && <Icon name="checkmark-sharp" size={18} color="onSolid" />}
    </View>
  );
};

const useStyles = themedStyles((theme) => ({
  box: {
    width: size.tick,
    height: size.tick,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.s,
    borderWidth: 2,
    borderColor: theme.outline,
  },
  checked: { backgroundColor: theme.blue.fill, borderColor: theme.blue.fill },
}));
