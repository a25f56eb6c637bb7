import Constants from 'expo-constants';
import { Platform } from 'react-native';

const { extra, hostUri = 'localhost' } = Constants.expoConfig ?? {};
const developmentHost = hostUri.replace(/:\d+$/, '');

/** From the app's config; else the web app's own origin, or the computer that serves a phone's development build. */
export const apiUrl: string = extra?.apiUrl ?? (Platform.OS === 'web' ? '/api' : `http://${developmentHost}:3000/api`);
