// Windows of the app without their screens: each has its own copy of the services, and they share one device's storage.
import axios from 'axios';

/** What a new window need not load again. */
const sharedModules = [
  'react-native',
  'zod',
  'zustand',
  '@tanstack/react-query',
  'expo-constants',
  'expo-localization',
];
const shared = sharedModules.map((name) => [name, require(name)]);

const never = () => new Promise(() => undefined);
const noAnswer = () => new axios.AxiosError('Network Error');

export class Device {
  storage = new Map();
  windows = new Set();
  /** Every request that is not a read. */
  sent = [];
  /** Requests that were given up on, and have not reached the server yet. */
  late = [];
  /** What happens to the next write: lost-request, lost-reply, late, hangs-before or hangs-after. */
  fate = undefined;

  deliverLate = () => Promise.allSettled(this.late.splice(0).map((deliver) => deliver()));

  async #request(client, config) {
    if (config.method === 'GET') return client.request(config);
    const { fate } = this;
    this.fate = undefined;
    this.sent.push(config);
    if (!fate) return client.request(config);
    if (fate === 'late') this.late.push(() => client.request(config));
    if (fate === 'lost-reply' || fate === 'hangs-after') await client.request(config).catch(() => undefined);
    if (!fate.startsWith('hangs')) throw noAnswer();
    this.onHang();
    return never();
  }

  /** Settles once the next write is left hanging. */
  hanging = () => new Promise((resolve) => (this.onHang = resolve));

  async open() {
    const window = { close: () => this.windows.delete(window) };
    const change = async (key, value) => {
      if (!this.windows.has(window)) return never();
      if (value === null) this.storage.delete(key);
      else this.storage.set(key, value);
      for (const other of this.windows) if (other !== window) other.onStorage(key, value);
    };
    const getItem = async (key) => this.storage.get(key) ?? null;
    const storage = {
      getItem,
      setItem: change,
      removeItem: (key) => change(key, null),
      getAllKeys: async () => [...this.storage.keys()],
      multiGet: (keys) => Promise.all(keys.map(async (key) => [key, await getItem(key)])),
      multiRemove: (keys) => Promise.all(keys.map((key) => change(key, null))),
    };
    const create = (settings) => {
      const client = axios.create(settings);
      return { request: (config) => this.#request(client, config) };
    };

    jest.resetModules();
    for (const [name, module] of shared) jest.doMock(name, () => module);
    jest.doMock('axios', () => ({ create, isAxiosError: axios.isAxiosError }));
    jest.doMock('@react-native-async-storage/async-storage', () => storage);
    jest.doMock('@/services/storage-events', () => ({ watchStorage: (listener) => (window.onStorage = listener) }));
    jest.doMock('@/services/connection', () => ({ probeConnection: async () => undefined }));
    for (const name of ['api', 'drafts', 'session', 'unresolved-writes', 'writes'])
      Object.assign(window, require(`@/services/${name}`));
    this.windows.add(window);

    window.listed = () => window.listedWrites(window.useDrafts.getState().drafts, window.useHeldWrites.getState());
    window.signIn = async ({ token, me }) => {
      window.useSession.setState({ token, me });
      while (!window.useDrafts.getState().prefix?.includes(me.user_id)) await new Promise(setImmediate);
    };
    return window;
  }
}
