import type { LinkingOptions } from '@react-navigation/native';
import { APP_SCHEME, SSO_REDIRECT_PATH } from '@upwell/contract';
import { useState } from 'react';
import { Linking } from 'react-native';
import { linkingConfig, type RootLinking } from './linkingConfig';
import type { AuthStackParamList } from './types';

export interface AppLinking {
  signedOut: LinkingOptions<AuthStackParamList>;
  signedIn: RootLinking;
  /** Makes the next sign-in start at Home. */
  clearPendingLink: () => void;
}

function createLinking(): AppLinking {
  const prefixes = [`${APP_SCHEME}://`];
  let pendingUrl = Linking.getInitialURL();

  function subscribeWhileSignedOut() {
    const subscription = Linking.addEventListener('url', ({ url }) => {
      if (!url.includes(SSO_REDIRECT_PATH)) pendingUrl = Promise.resolve(url);
    });
    return () => subscription.remove();
  }

  return {
    signedOut: { prefixes, getInitialURL: () => null, subscribe: subscribeWhileSignedOut },
    signedIn: { prefixes, config: linkingConfig, getInitialURL: () => pendingUrl },
    clearPendingLink() {
      pendingUrl = Promise.resolve(null);
    },
  };
}

/** A link that arrives while signed out is kept, and opens after sign-in. */
export function useLinking(): AppLinking {
  const [linking] = useState(createLinking);
  return linking;
}
