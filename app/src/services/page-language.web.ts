import type { markPageLanguage as onPhones } from './page-language';

export const markPageLanguage: typeof onPhones = (language) => {
  document.documentElement.lang = language;
};
