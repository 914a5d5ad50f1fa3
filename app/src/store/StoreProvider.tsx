import { type ReactNode, useEffect, useState } from 'react';
import { Provider } from 'react-redux';
import type { Services } from '../services/services';
import { createAppStore, startAppStore } from './createAppStore';
import { ServicesContext } from './hooks';

interface StoreProviderProps {
  services: Services;
  children: ReactNode;
}

export function StoreProvider({ services, children }: StoreProviderProps) {
  const [store] = useState(() => createAppStore(services));
  useEffect(() => startAppStore(store, services), [store, services]);

  return (
    <ServicesContext value={services}>
      <Provider store={store}>{children}</Provider>
    </ServicesContext>
  );
}
