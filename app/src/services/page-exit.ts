/** Has the browser ask before a reload or a closed tab, until the returned function is called. Phones have neither. */
export const guardPageExit: () => (() => void) | undefined = () => undefined;

/** Whether a reload would throw input away. Safari on an iPhone never asks. */
export const isPageExitGuarded = (): boolean => false;
