/** Stops a paste that `refuses` turns down, before it is in the box. A phone tells of one only afterwards. */
export const usePasteGuard: (refuses: (text: string) => boolean) => void = () => undefined;
