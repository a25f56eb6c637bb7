import { Share } from 'react-native';

/** Opens the share sheet. Undefined where there is none. */
export const shareText: ((message: string) => void) | undefined = (message) => void Share.share({ message });
