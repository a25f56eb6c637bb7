import { useContext } from 'react';
import { usePreferences } from '@/services/preferences';
import { localeFor, type Locale } from '@/utils/locale';
import { MeContext } from './useMe';

export function useLocale(): Locale {
  const language = usePreferences((preferences) => preferences.language);
  const company = useContext(MeContext)?.company;
  return localeFor(language, company?.currency ?? 'TRY', company?.time_zone ?? 'UTC');
}
