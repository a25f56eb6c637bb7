import { type ViewStyle } from 'react-native';
import { View } from './elements';
import type { Gradient as PhoneGradient } from './Gradient';

// The library would measure itself first, which lays the whole page out and draws it again.
export const Gradient: typeof PhoneGradient = function Gradient({ colors, style, ...props }) {
  return (
    <View {...props} style={[style, { backgroundImage: `linear-gradient(to right, ${colors.join()})` } as ViewStyle]} />
  );
};
