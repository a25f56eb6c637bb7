import AsyncStorage from '@react-native-async-storage/async-storage';

export const keysUnder = async (prefix: string): Promise<string[]> =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
