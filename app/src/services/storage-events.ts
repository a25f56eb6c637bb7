/** Tells of a stored value that another window of the app has changed. A phone has only one. */
export const watchStorage: (onChange: (key: string, value: string | null) => void) => void = () => undefined;
