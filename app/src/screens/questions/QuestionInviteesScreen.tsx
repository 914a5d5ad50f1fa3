import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DetailHeader, ErrorState, LoadingState, Notice, Screen } from '../../components/common';
import { formatPeopleCount } from '../../components/questions/formatPeopleCount';
import { InviteeList } from '../../components/questions/InviteeList';
import { OrganizationAudienceNotice } from '../../components/questions/OrganizationAudienceNotice';
import { useQuestionWithSelection } from '../../hooks/questions/useQuestionWithSelection';
import type { RootScreenProps } from '../../navigation/types';

export function QuestionInviteesScreen({ route }: RootScreenProps<'QuestionInvitees'>) {
  const { t } = useTranslation('questions');
  const { data, failure, refetch } = useQuestionWithSelection(route.params.questionId);
  const subtitle = data && formatPeopleCount(data.question.inviteeCount);

  return (
    <Screen header={<DetailHeader title={t('menu.invitees')} subtitle={subtitle} />}>
      <View className="p-gutter">
        {!data && failure && <ErrorState code={failure.code} onRetry={refetch} />}
        {!data && !failure && <LoadingState />}
        {data?.question.audience === 'org' && <OrganizationAudienceNotice />}
        {data?.question.audience === 'selected' && (
          <Notice icon="lock-outline" message={t('menu.inviteesHint')} />
        )}
      </View>
      {data && <InviteeList selection={data.selection} />}
    </Screen>
  );
}
