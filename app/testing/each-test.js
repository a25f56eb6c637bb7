const { cleanupAsync } = require('@testing-library/react-native');
const http = require('node:http');
const { format } = require('node:util');

// The cache, the charts and the connection probe leave timers running, as on a phone. They end with the test file:
// none may keep Node alive, or throw inside the worker's next file.
const timers = [];
const startTimer = globalThis.setTimeout;
globalThis.setTimeout = (...args) => {
  const timer = startTimer(...args).unref();
  timers.push(timer);
  return timer;
};
afterAll(() => timers.forEach((timer) => clearTimeout(timer)));

// Each test file loads its own axios, which would add its listeners to the connections that earlier files left open.
http.globalAgent = new http.Agent(http.globalAgent.options);

const logged = jest.spyOn(console, 'error');

afterEach(async () => {
  // The library's own clean-up first yields a turn, in which an answer could reach the app outside `act`.
  await cleanupAsync();
  const warnings = logged.mock.calls.map((call) => format(...call)).filter((text) => text.includes('act('));
  logged.mockClear();
  if (warnings.length > 0) throw new Error(`${warnings[0]}\n\nUse testing/user.ts, \`findBy…\` or \`waitFor\`.`);
});
