import type { ComponentType, ReactElement } from 'react';
import type { ScreenName, ScreenProps } from './routes';
import { screens } from './screens';

/** Draws the screen that its route names. A phone has them all, and the web fetches most of them later. */
export function ScreenByName(props: ScreenProps<ScreenName>): ReactElement {
  const Named = screens[props.route.name] as ComponentType<ScreenProps<ScreenName>>;
  return <Named {...props} />;
}
