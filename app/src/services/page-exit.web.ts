import type * as phone from './page-exit';

export const guardPageExit: typeof phone.guardPageExit = () => {
  const ask = (event: Event): void => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
};
