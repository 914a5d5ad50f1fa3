import { openBrowserAsync } from 'expo-web-browser';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Screen, TitleHeader } from '../../components/common';
import { LinkRow } from '../../components/profile/LinkRow';
import { NotificationSettings } from '../../components/profile/NotificationSettings';
import { ProfileCard } from '../../components/profile/ProfileCard';
import { SettingsGroup } from '../../components/profile/SettingsGroup';
import { SignOutRow } from '../../components/profile/SignOutRow';
import { getLanguage, type Language } from '../../i18n';
import type { TabScreenProps } from '../../navigation/types';
import { selectDrafts, selectProfile, useAppSelector, useServices } from '../../store';
import { colors } from '../../theme/tokens';

const HELP_PATHS: Record<Language, string> = { en: '/help', es: '/help/es' };

export function ProfileScreen({ navigation }: TabScreenProps<'Profile'>) {
  const { t } = useTranslation(['profile', 'common', 'queue']);
  const { apiUrl } = useServices();
  const profile = useAppSelector(selectProfile);
  const hasDrafts = useAppSelector(state => selectDrafts(state).length > 0);

  function openHelp() {
    void openBrowserAsync(apiUrl + HELP_PATHS[getLanguage()], { controlsColor: colors.primary });
  }

  if (!profile) return null;
  return (
    <Screen>
      <TitleHeader title={t('common:tabs.profile')} />
      <ScrollView contentContainerClassName="gap-3 px-gutter pb-gutter pt-1">
        <ProfileCard profile={profile} />
        <NotificationSettings profile={profile} />
        <SettingsGroup title={t('sections.general')}>
          {profile.role === 'admin' && (
            <LinkRow
              icon="account-group-outline"
              title={t('members.title')}
              description={t('members.description')}
              onPress={() => navigation.navigate('Members')}
            />
          )}
          {hasDrafts && (
            <LinkRow
              icon="text-box-outline"
              title={t('queue:unposted.title')}
              description={t('queue:unposted.description')}
              onPress={() => navigation.navigate('UnpostedTexts')}
            />
          )}
          <LinkRow
            icon="help-circle-outline"
            title={t('help.title')}
            description={t('help.description')}
            onPress={openHelp}
          />
          <SignOutRow />
        </SettingsGroup>
      </ScrollView>
    </Screen>
  );
}
