import { focusManager, onlineManager, QueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { accountRoutes } from '@timesheet/domain/cash/contract';
import { staffRoutes } from '@timesheet/domain/staff/contract';
import { signUp } from '@timesheet/server/testing/api-client';
import { call, send } from './api';
import { createQueryClient } from './query-cache';
import { keepFresh, onAnswers, refreshScreen, refreshWhenDrawn, together } from './refreshing';
import { beginSession, useSession } from './session';

let client;
let stops;
beforeEach(() => {
  client = createQueryClient();
  stops = [];
});
afterEach(() => {
  stops.forEach((stop) => stop());
  client.clear();
  jest.useRealTimers();
});

/** A query as a screen in view holds it. */
function show(name, ask, options = {}) {
  const observer = new QueryObserver(client, {
    queryKey: [name],
    queryFn: (query) => together(query, ask),
    ...options,
  });
  stops.push(observer.subscribe(() => undefined));
}

describe('answers that are asked for together', () => {
  const after = (delay, answer) => () => new Promise((resolve) => setTimeout(resolve, delay, answer));
  const drawn = () => ['a', 'b'].map((name) => client.getQueryData([name]));
  async function drawnAfter(delay) {
    await jest.advanceTimersByTimeAsync(delay);
    return drawn();
  }
  beforeEach(() => jest.useFakeTimers());

  test('are drawn in one pass when the last has come', async () => {
    const passes = [];
    stops.push(onAnswers(() => passes.push(drawn())));
    show('a', after(10, 1));
    show('b', after(300, 2));
    expect(await drawnAfter(299)).toEqual([undefined, undefined]);
    expect(await drawnAfter(2)).toEqual([1, 2]);
    expect(passes).toEqual([[1, 2]]);
  });

  test('wait half a second at most, and a slow one holds up nothing later', async () => {
    show('a', after(10, 1));
    show('b', after(3000, 2));
    expect(await drawnAfter(510)).toEqual([1, undefined]);
    void client.refetchQueries({ queryKey: ['a'] });
    await drawnAfter(10);
    expect(client.getQueryState(['a']).fetchStatus).toBe('idle');
    expect(await drawnAfter(2480)).toEqual([1, 2]);
  });

  test('are asked for at once if they are missing, and after the screen is drawn if they are known', async () => {
    const [known, missing] = [jest.fn(async () => 1), jest.fn(async () => 2)];
    client.setQueryData(['a'], 0, { updatedAt: 1 });
    show('a', known);
    show('b', missing);
    expect([known.mock.calls.length, missing.mock.calls.length]).toEqual([0, 1]);
    expect(await drawnAfter(1)).toEqual([1, 2]);
  });

  test('do not wait for one that has failed', async () => {
    show('a', after(10, 1));
    show('b', () => Promise.reject(new Error('refused')));
    expect(await drawnAfter(10)).toEqual([1, undefined]);
    expect(client.getQueryState(['b']).status).toBe('error');
  });

  test('bring the rest of the screen with them, once, however fast the company changes', async () => {
    let revision = 0;
    const ask = async (onRevision) => {
      await after(100, null)();
      onRevision(String(++revision));
      return revision;
    };
    show('a', ask);
    expect(await drawnAfter(100)).toEqual([1, undefined]);
    show('b', ask);
    expect(await drawnAfter(199)).toEqual([1, undefined]);
    expect(await drawnAfter(2)).toEqual([3, 2]);
    expect(await drawnAfter(10_000)).toEqual([3, 2]);
  });
});

describe('against the server', () => {
  let owner;
  let loads;
  const until = (check) => waitFor(check, { timeout: 20_000 });
  const count = (name) => client.getQueryData([name]).items.length;
  const settled = () => until(() => expect(client.isFetching()).toBe(0));
  const list = (name, route, options?) =>
    show(name, (onRevision) => (loads.push(name), send(call(route), { onRevision })), options);

  /** Returns to the app, and waits until the revision has been compared and acted on. */
  async function comeBack() {
    const compared = jest.spyOn(client, 'refetchQueries').mockClear();
    focusManager.setFocused(false);
    focusManager.setFocused(true);
    await until(() => expect(compared).toHaveBeenCalled());
    await settled();
  }

  beforeEach(async () => {
    owner = await signUp(process.env.STAND_IN);
    await beginSession(owner.token, owner.me);
    onlineManager.setOnline(true);
    loads = [];
    stops.push(keepFresh(client));
    list('staff', staffRoutes.list);
    await settled();
    loads = [];
  });

  test('nothing is loaded again until something changes, and then only what is in view', async () => {
    list('hidden', accountRoutes.list, { enabled: ({ state }) => state.status === 'pending' });
    await settled();
    await comeBack();
    expect(loads).toEqual(['hidden']);

    await owner.addStaff();
    await owner.patch('/company', { phone: '0224' });
    await comeBack();
    await comeBack();
    expect(loads).toEqual(['hidden', 'staff']);
    expect(count('staff')).toBe(1);
    await until(() => expect(useSession.getState().me.company.phone).toBe('0224'));
  });

  test('what has failed is tried again, though nothing has changed since', async () => {
    await owner.addStaff();
    await owner.fault({ mode: '500', path: '/staff' });
    await comeBack();
    expect(count('staff')).toBe(0);
    await comeBack();
    expect(count('staff')).toBe(1);
  });

  test("what was loaded after the user's own save is not loaded once more", async () => {
    await owner.addStaff();
    await client.invalidateQueries();
    await comeBack();
    expect(loads).toEqual(['staff']);
  });

  test('a screen that is shown again is loaded only if something has changed', async () => {
    const compared = jest.spyOn(client, 'refetchQueries');
    refreshWhenDrawn(client);
    await until(() => expect(compared).toHaveBeenCalledTimes(2));
    expect(loads).toEqual([]);

    await owner.addStaff();
    refreshWhenDrawn(client);
    await until(() => expect(count('staff')).toBe(1));
  });

  test('when the revision cannot be read, the screen learns that it is not refreshed', async () => {
    await owner.fault({ mode: '500', times: 99 });
    await comeBack();
    expect(client.getQueryState(['staff']).error.code).toBe('server_error');
  });

  test('pulling down loads the screen though nothing has changed', async () => {
    await refreshScreen(client);
    expect(loads).toEqual(['staff']);
  });
});
