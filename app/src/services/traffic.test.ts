import { isLinkQuiet, writesFirst } from './traffic';

/** Requests that are answered only when the test says so. */
function slowLink() {
  const [sent, answers] = [[], []];
  const start = (name) =>
    writesFirst(name === 'write', (signal) => {
      sent.push(name);
      return new Promise((resolve, reject) => {
        answers.push(() => resolve(name));
        signal.addEventListener('abort', () => reject(new Error('stopped')));
      });
    });
  return { sent, start, answerAll: () => answers.forEach((answer) => answer()) };
}

test.each([
  ['a b c d write write', 'a b c d write write a b c d'],
  ['a b c d write', 'a b c d write'],
  ['a b c d e f', 'a b c d e f'],
])('%s are sent as %s, and each is answered', async (started, expected) => {
  const { sent, start, answerAll } = slowLink();
  const all = Promise.all(started.split(' ').map(start));
  await new Promise((resolve) => setTimeout(resolve, 20));
  await new Promise((resolve) => setTimeout(resolve));
  expect(isLinkQuiet()).toBe(false);
  answerAll();

  expect((await all).join(' ')).toBe(started);
  expect(sent.join(' ')).toBe(expected);
  expect(isLinkQuiet()).toBe(true);
});
