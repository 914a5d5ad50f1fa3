import { getPathFromState, getStateFromPath } from '@react-navigation/native';
import { WEB_BASE_PATH } from '../services/webBasePath';
import { linkingConfig } from './linkingConfig';
import type { AppLinking } from './useLinking';

const linking: AppLinking = {
  signedOut: {
    prefixes: [],
    getStateFromPath: () => ({ routes: [{ name: 'SignIn' }] }),
    getPathFromState: () => location.pathname + location.search,
  },
  signedIn: {
    prefixes: [],
    config: linkingConfig,
    getStateFromPath: (path, config) => getStateFromPath(path.slice(WEB_BASE_PATH.length), config),
    getPathFromState: (state, config) => WEB_BASE_PATH + getPathFromState(state, config),
  },
  clearPendingLink: () => history.replaceState(history.state, '', `${WEB_BASE_PATH}/`),
};

/** The URL does not change while signed out, so a link survives both a reload and sign-in. */
export function useLinking(): AppLinking {
  return linking;
}
