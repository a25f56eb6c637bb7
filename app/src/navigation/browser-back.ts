/** Has Back close the topmost sheet or question, until the returned function is called. A phone does so by itself. */
export const closeOverlaysOnBack: () => (() => void) | undefined = () => undefined;
