import './src/theme/global.css';
import './src/theme/browser.css';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ComponentType } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary, ToastHost } from './src/components/common';
import { GestureRoot } from './src/components/common/GestureRoot';
import { RootNavigator } from './src/navigation/RootNavigator';
import { SsoCallbackScreen } from './src/screens/auth/SsoCallbackScreen';
import type { Services } from './src/services/services';
import { completeSsoCallback } from './src/services/sso/ssoRedirect';
import { StoreProvider } from './src/store';

/** Returns the root component. Each entry point hands in its own `services`. */
export function createApp(services: Services): ComponentType {
  if (completeSsoCallback()) return SsoCallbackScreen;
  void preventAutoHideAsync();

  return function App() {
    return (
      <GestureRoot>
        <SafeAreaProvider>
          <StatusBar style="dark" />
          <StoreProvider services={services}>
            <ErrorBoundary>
              <RootNavigator />
            </ErrorBoundary>
          </StoreProvider>
          <ToastHost />
        </SafeAreaProvider>
      </GestureRoot>
    );
  };
}
