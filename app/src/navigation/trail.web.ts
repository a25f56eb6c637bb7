// One entry in the browser's history for each page that was seen. The navigator's own linking counts screens instead,
// which skips pages across tabs, and cannot tell whose Back it hears without the Navigation API.
import { useOverlays } from '@/services/overlays';
import { useSession } from '@/services/session';
import { pageAt, pathOf } from './linking';
import { pageInView, showPage, type Page } from './pages';
import type * as phone from './trail';

/** What an entry stores, and so keeps over a reload. */
interface Entry {
  position: number;
  /** The path of the entry before. */
  after?: string;
}

/** A browser says nothing when it is sent to an entry that it has dropped. */
const longestMove = 2000;

const entry = (): Entry | undefined => (history.state?.position === undefined ? undefined : history.state);
const position = (): number => entry()?.position ?? 0;
const address = (): string => location.pathname + location.search;
const keyOf = (page: Page | undefined): string | undefined => page?.routes.at(-1)?.key;

const pressEscape = (): boolean => document.dispatchEvent(new KeyboardEvent('keyup', { key: 'Escape' }));

export const createTrail: typeof phone.createTrail = () => {
  const pages: (Page | undefined)[] = [];
  /** The position of the page in view. */
  let shown = position();
  /** For each screen, the last action that was to remove it. */
  const removals = new Map<string | undefined, string>();
  /** Where a Back was going when a form asked about its input. */
  let heldBack: { position: number; path: string } | undefined;
  let arrive: (() => void) | undefined;

  // The browser moves in its own time, and nothing may be written meanwhile.
  let queue: Promise<unknown> = Promise.resolve();
  const inTurn = (step: () => unknown): void => void (queue = queue.then(step, step));

  async function moveTo(wanted: number): Promise<void> {
    shown = wanted;
    if (position() === wanted) return;
    await new Promise<void>((resolve) => {
      arrive = resolve;
      setTimeout(resolve, longestMove);
      history.go(wanted - position());
    });
  }

  function add(page: Page): void {
    shown = position() + 1;
    pages.length = shown;
    pages[shown] = page;
    history.pushState({ position: shown, after: address() } satisfies Entry, '', pathOf(page));
  }

  function rewrite(page: Page | undefined): void {
    pages[shown] = page;
    if (!page || position() !== shown || (entry() && address() === pathOf(page))) return;
    history.replaceState({ ...entry(), position: shown }, '', pathOf(page) + location.hash);
  }

  async function record(page: Page): Promise<void> {
    const lastKey = keyOf(pages[shown]);
    if (!lastKey || lastKey === keyOf(page)) return rewrite(page);
    // A form that was kept is still there, under this page or in the tab that was left.
    const isRemoved = page.tab === pages[shown]?.tab && !page.routes.some(({ key }) => key === lastKey);
    const leftBy = isRemoved ? removals.get(lastKey) : undefined;
    const held = heldBack;
    heldBack = undefined;
    removals.clear();
    if (leftBy === 'RESET' && held?.path === pathOf(page)) await moveTo(held.position);
    else if (leftBy === 'GO_BACK' && entry()?.after === pathOf(page)) await moveTo(shown - 1);
    // A page that was closed, as a saved form is, gives up its entry.
    else if (leftBy !== 'GO_BACK' && leftBy !== 'REPLACE') return add(page);
    rewrite(page);
  }

  async function answerMove(): Promise<unknown> {
    const [left, wanted] = [pages[shown], entry()?.position];
    if (wanted === undefined) {
      // A link that differs only after `#` makes an entry by itself.
      history.replaceState({ position: ++shown }, '');
      return rewrite(left);
    }
    if (wanted === shown) return undefined;

    // Sheets have no entries, so the move is undone and the topmost one closed.
    const { sheets, question } = useOverlays.getState();
    if (sheets.length > 0 || question) return moveTo(shown).then(pressEscape);

    const isDoubled = wanted === 0 && shown === 1 && left && address() === pathOf(left);
    const path = address();
    showPage(pages[wanted] ?? pageAt(path, useSession.getState().me));
    if (useOverlays.getState().question) {
      heldBack = { position: wanted, path };
      return moveTo(shown);
    }
    shown = wanted;
    rewrite(pageInView());
    return isDoubled && history.back();
  }

  function hearMove(): void {
    arrive?.();
    inTurn(answerMove);
  }

  return {
    notePage: (page) => inTurn(() => record(page)),
    noteRemoval: (routeKey, actionType) => void removals.set(routeKey, actionType),
    follow() {
      // A Back that leaves the app cannot be undone, so the first page is entered twice before it shows a sheet.
      const unsubscribe = useOverlays.subscribe(({ sheets }, before) => {
        if (sheets.length > before.sheets.length) inTurn(() => shown === 0 && pages[0] && add(pages[0]));
      });
      window.addEventListener('popstate', hearMove);
      return () => {
        unsubscribe();
        window.removeEventListener('popstate', hearMove);
      };
    },
  };
};
