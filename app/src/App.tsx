import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync as loadFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { PaperProvider, useTheme as usePaperDefaults } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { GestureRoot } from '@/components/layout/GestureRoot';
import { QuestionHost } from '@/components/overlays/QuestionHost';
import { paperTheme } from '@/constants/library-themes';
import { sweepExportFiles } from '@/documents/deliver';
import { useFindingOut } from '@/hooks/useListedWrites';
import { LanguageContext } from '@/hooks/useLocale';
import { useLooseEnds } from '@/hooks/useLooseEnds';
import { ThemeContext, useChosenTheme } from '@/hooks/useTheme';
import { readLaunchLink } from '@/navigation/arrival';
import { Navigator } from '@/navigation/Navigator';
import { watchConnection } from '@/services/connection';
import { startCrashReports } from '@/services/crash-reports';
import { markPageLanguage } from '@/services/page-language';
import { usePreferences } from '@/services/preferences';
import { openNewestRelease } from '@/services/releases';
import { restoreRoster } from '@/services/roster';
import { settleServer } from '@/services/server';
import { restoreSession } from '@/services/session';
import { SessionScope } from './SessionScope';

/** Whatever fails here, the app still opens: with the system's font, or at Sign in. */
function launch(): Promise<unknown> {
  watchConnection();
  startCrashReports();
  return Promise.allSettled([
    loadFonts({ Inter_400Regular, Inter_600SemiBold, Inter_700Bold, ...Ionicons.font }),
    Promise.resolve(usePreferences.persist.rehydrate()).then(settleServer).then(restoreSession).then(restoreRoster),
    readLaunchLink(),
    openNewestRelease(),
    Promise.resolve().then(sweepExportFiles),
  ]);
}

/** A component of its own, so that each save draws nothing else again. */
function FindingOut(): null {
  useFindingOut();
  useLooseEnds();
  return null;
}

export function App(): ReactElement | null {
  const theme = useChosenTheme();
  const paperDefaults = usePaperDefaults();
  const paper = useMemo(() => paperTheme(theme, paperDefaults), [theme, paperDefaults]);
  const language = usePreferences((preferences) => preferences.language);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => void launch().then(() => setIsReady(true)), []);
  useEffect(() => markPageLanguage(language), [language]);

  if (!isReady) return null;
  return (
    <GestureRoot>
      <SafeAreaProvider>
        <PaperProvider theme={paper}>
          <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
          <ThemeContext value={theme}>
            <LanguageContext value={language}>
              <SessionScope>
                <Navigator />
                <QuestionHost />
                <FindingOut />
              </SessionScope>
            </LanguageContext>
          </ThemeContext>
        </PaperProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
