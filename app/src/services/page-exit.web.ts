import type * as phone from './page-exit';

let guards = 0;

export const guardPageExit: typeof phone.guardPageExit = () => {
  const ask = (event: Event): void => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  guards += 1;
  return () => {
    window.removeEventListener('beforeunload', ask);
    guards -= 1;
  };
};

export const isPageExitGuarded: typeof phone.isPageExitGuarded = () => guards > 0;
