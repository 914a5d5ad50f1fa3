import type { Profile, UpdateProfileRequest } from '@upwell/contract';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { translateError } from '../../i18n';
import { updateProfile, useAppDispatch } from '../../store';
import { IconTile, ListRow, showToast } from '../common';
import { PushStatusContext } from '../notifications/PushProvider';
import { SettingsGroup } from './SettingsGroup';
import { SwitchRow } from './SwitchRow';

interface NotificationSettingsProps {
  profile: Profile;
}

export function NotificationSettings({ profile }: NotificationSettingsProps) {
  const { t } = useTranslation('profile');
  const dispatch = useAppDispatch();
  const pushStatus = use(PushStatusContext);

  async function saveSetting(request: UpdateProfileRequest) {
    const { failure } = await dispatch(updateProfile(request));
    if (failure) showToast(translateError(failure.code), { tone: 'error' });
  }

  return (
    <SettingsGroup title={t('sections.notifications')}>
      {pushStatus === 'denied' || pushStatus === 'unavailable' ? (
        <ListRow
          title={t('alertsOff.title')}
          subtitle={t(`alertsOff.${pushStatus}`)}
          leading={<IconTile icon="bell-off-outline" tone="warning" isRound />}
        />
      ) : (
        <SwitchRow
          icon="bell-outline"
          title={t('alerts.title')}
          description={t('alerts.description')}
          value={profile.pushOptIn}
          onChange={pushOptIn => saveSetting({ pushOptIn })}
        />
      )}
      <SwitchRow
        icon="email-outline"
        title={t('email.title')}
        description={t('email.description')}
        value={profile.emailOptIn}
        onChange={emailOptIn => saveSetting({ emailOptIn })}
      />
    </SettingsGroup>
  );
}
