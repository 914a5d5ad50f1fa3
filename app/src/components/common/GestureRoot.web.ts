// Gestures need no root view in a browser, so their library stays out of the first load.
export { Fragment as GestureRoot } from 'react';
