import { NavigationContainer } from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { IsOfflineContext, OverlayProvider } from '../components/common';
import { PushProvider } from '../components/notifications/PushProvider';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { selectIsOffline, selectProfile, selectSessionStatus, useAppSelector } from '../store';
import { useAppFonts } from '../theme/useAppFonts';
import { SignedOutStack } from './SignedOutStack';
import { SignedInStack } from './SignedInStack';
import { navigationTheme } from './navigationTheme';
import { useLinking } from './useLinking';
import { usePendingLinkReset } from './usePendingLinkReset';

const CONTAINER_PROPS = { theme: navigationTheme, documentTitle: { enabled: false } };

export function RootNavigator() {
  const { t } = useTranslation();
  const areFontsReady = useAppFonts();
  const sessionStatus = useAppSelector(selectSessionStatus);
  const memberId = useAppSelector(state => selectProfile(state)?.id);
  const isOffline = useAppSelector(selectIsOffline);
  const linking = useLinking();
  const isReady = areFontsReady && sessionStatus !== 'starting';

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  usePendingLinkReset(linking.clearPendingLink);
  useAnnouncement(isOffline ? t('offline') : undefined);

  if (!isReady) return null;
  if (!memberId) {
    return (
      <NavigationContainer {...CONTAINER_PROPS} linking={linking.signedOut}>
        <SignedOutStack />
      </NavigationContainer>
    );
  }
  return (
    <IsOfflineContext key={memberId} value={isOffline}>
      <NavigationContainer {...CONTAINER_PROPS} linking={linking.signedIn}>
        <OverlayProvider>
          <PushProvider>
            <SignedInStack />
          </PushProvider>
        </OverlayProvider>
      </NavigationContainer>
    </IsOfflineContext>
  );
}
