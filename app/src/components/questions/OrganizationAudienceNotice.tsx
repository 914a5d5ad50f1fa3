import { isolateText } from '@upwell/contract';
import { useTranslation } from 'react-i18next';
import { selectProfile, useAppSelector } from '../../store';
import { Notice } from '../common';

export function OrganizationAudienceNotice() {
  const { t } = useTranslation('questions');
  const profile = useAppSelector(selectProfile);
  if (!profile) return null;

  const organization = isolateText(profile.organization.name);
  return (
    <Notice
      icon="domain"
      title={t('organizationAudience.title', { organization })}
      message={t('organizationAudience.message')}
    />
  );
}
