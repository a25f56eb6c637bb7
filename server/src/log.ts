export type Log = (message: string) => void;

/** One line for the operator. It never holds anything that users have typed. */
export const log: Log = (message) => console.log(`${new Date().toISOString()} ${message}`);

export const noLog: Log = () => undefined;

export const secondsSince = (start: number): string => `${((Date.now() - start) / 1000).toFixed(1)} s`;
