import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

/** Answers whether the text is now on the clipboard. */
export const copyText = (text: string): Promise<boolean> => setStringAsync(text);

/** Opens the share sheet. Undefined where there is none. */
export const shareText: ((message: string) => void) | undefined = (message) => void Share.share({ message });
