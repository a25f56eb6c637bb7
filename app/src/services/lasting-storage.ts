/** Asks that what is stored be kept when the device runs short of room. A phone's app needs no asking. */
export const askForLastingStorage = (): void => undefined;
