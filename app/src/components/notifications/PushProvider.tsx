import { isolateText } from '@upwell/contract';
import { createContext, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenNotification } from '../../hooks/useOpenNotification';
import { translateNotification } from '../../i18n';
import type { PushPermission } from '../../services/pushChannel';
import { selectProfile, useAppSelector, useServices } from '../../store';
import { showToast } from '../common';

type PushStatus = PushPermission | 'requesting' | 'unavailable';

export const PushStatusContext = createContext<PushStatus>('unavailable');

function usePushStatus(): PushStatus {
  const { pushChannel, subscribeToResume } = useServices();
  const [status, setStatus] = useState<PushStatus>(pushChannel ? 'requesting' : 'unavailable');

  useEffect(() => {
    function requestPermission() {
      pushChannel?.requestPermission().then(setStatus, () => setStatus('unavailable'));
    }
    requestPermission();
    // The member may have changed the permission in the device's settings.
    return subscribeToResume(requestPermission);
  }, [pushChannel, subscribeToResume]);

  return status;
}

interface PushProviderProps {
  children: ReactNode;
}

/** Requests the push permission, and shows the channel's messages as alerts. */
export function PushProvider({ children }: PushProviderProps) {
  const { t } = useTranslation('notifications');
  const { pushChannel } = useServices();
  const status = usePushStatus();
  const isOptedIn = useAppSelector(state => selectProfile(state)?.pushOptIn);
  const openNotification = useOpenNotification();

  useEffect(() => {
    if (status !== 'granted' || !isOptedIn) return;
    return pushChannel?.onMessage(notification =>
      showToast(
        `${translateNotification(notification)}\n${isolateText(notification.questionTitle)}`,
        {
          action: { label: t('open'), onPress: () => openNotification(notification) },
        },
      ),
    );
  }, [pushChannel, status, isOptedIn, openNotification, t]);

  return <PushStatusContext value={status}>{children}</PushStatusContext>;
}
