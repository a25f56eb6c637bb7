import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Language } from '@timesheet/domain/text/language';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface Preferences {
  language: Language;
  theme: 'automatic' | 'light' | 'dark';
}

/** Belongs to the device, and so outlasts a sign-out. */
export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ language: getLocales()[0].languageCode === 'tr' ? 'tr' : 'en', theme: 'automatic' }), {
    name: 'preferences',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
