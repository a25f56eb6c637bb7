import type * as phone from './link-events';

// Any other link loads the page afresh.
export const onLink: typeof phone.onLink = (receive) => {
  const listener = ({ newURL }: HashChangeEvent): void => receive(newURL);
  window.addEventListener('hashchange', listener);
  return () => window.removeEventListener('hashchange', listener);
};

export const dropFragment: typeof phone.dropFragment = () =>
  history.replaceState(history.state, '', location.pathname + location.search);
