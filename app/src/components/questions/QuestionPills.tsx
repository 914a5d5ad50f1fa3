import type { Question } from '@upwell/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatNumber } from '../../i18n';
import { Pill } from '../common';

const MAX_GROUP_PILLS = 2;

interface QuestionPillsProps {
  question: Question;
  /** Without it, the head count shows only when there is no group to name. */
  hasHeadCount?: boolean;
}

export function QuestionPills({ question, hasHeadCount = false }: QuestionPillsProps) {
  const { t } = useTranslation(['questions', 'common']);
  const { anonymous, audience, groupNames, inviteeCount } = question;
  const headCount = t('invitedCount', { count: inviteeCount, amount: formatNumber(inviteeCount) });
  const hiddenGroupCount = groupNames.length - MAX_GROUP_PILLS;

  return (
    <View className="shrink flex-row flex-wrap gap-1.5">
      {anonymous && <Pill icon="incognito" tone="accent" label={t('common:anonymous')} />}
      {audience === 'org' && (
        <Pill
          icon="domain"
          label={hasHeadCount ? `${t('everyone')} · ${headCount}` : t('everyone')}
        />
      )}
      {groupNames.slice(0, MAX_GROUP_PILLS).map((name, index) => (
        <Pill key={index} icon="account-group" label={name} />
      ))}
      {hiddenGroupCount > 0 && <Pill label={t('moreGroups', { count: hiddenGroupCount })} />}
      {audience === 'selected' && (hasHeadCount || groupNames.length === 0) && (
        <Pill icon="account-multiple" label={headCount} />
      )}
    </View>
  );
}
