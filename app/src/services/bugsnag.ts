import Bugsnag, { type Client, type Config } from '@bugsnag/expo';

export const startBugsnag = async (config: Config): Promise<Pick<Client, 'notify'>> => Bugsnag.start(config);
