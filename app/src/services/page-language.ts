import type { Language } from '@timesheet/domain/text/language';

/** Tells a browser's screen reader and spelling checker the language. Phones have no page to mark. */
export const markPageLanguage: (language: Language) => void = () => undefined;
