import type { Language } from '@timesheet/domain/text/language';
import { createContext, useContext } from 'react';
import { localeFor, type AppLocale } from '@/utils/locale';
import { MeContext } from './useMe';

export const LanguageContext = createContext<Language>('en');

export function useLocale(): AppLocale {
  const language = useContext(LanguageContext);
  const company = useContext(MeContext)?.company;
  return localeFor(language, company?.currency ?? 'TRY', company?.time_zone ?? 'UTC');
}
