import type { ReactElement } from 'react';
import { useLocale } from '@/hooks/useLocale';
import { usePreferences } from '@/services/preferences';
import { Segmented } from './Segmented';

// Each in its own language, so that it can be found from the other.
const languageNames = [
  { value: 'en', label: 'English' },
  { value: 'tr', label: 'Türkçe' },
] as const;

export function LanguageSwitch(): ReactElement {
  const { t, language } = useLocale();
  return (
    <Segmented
      label={t('common.language')}
      segments={languageNames}
      value={language}
      onChange={(chosen) => usePreferences.setState({ language: chosen })}
    />
  );
}
