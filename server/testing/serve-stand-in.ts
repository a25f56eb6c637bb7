// The stand-in as a process, for the screen and browser tests.
import { startStandIn } from './stand-in';

const { origin } = await startStandIn({ port: Number(process.env.PORT ?? 0) });
console.log(origin);
