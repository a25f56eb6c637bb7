// Browsers have their own back gesture, so the web bundle leaves the gesture library out.
export { Fragment as GestureRoot } from 'react';
