import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Language } from '@timesheet/domain/text/language';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface Preferences {
  language: Language;
  theme: 'automatic' | 'light' | 'dark';
  /** On a phone: the server that all other stored data came from, and whether the user named it. */
  server?: { url: string; isChosen: boolean };
}

export const preferencesKey = 'preferences';

/** Belongs to the device, and so outlasts a sign-out. */
export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ language: getLocales()[0].languageCode === 'tr' ? 'tr' : 'en', theme: 'automatic' }), {
    name: preferencesKey,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
