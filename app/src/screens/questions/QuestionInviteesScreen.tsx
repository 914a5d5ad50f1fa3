import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DetailHeader, ErrorState, LoadingState, Screen } from '../../components/common';
import { formatPeopleCount } from '../../components/questions/formatPeopleCount';
import { InviteeList } from '../../components/questions/InviteeList';
import { OrganizationAudienceNotice } from '../../components/questions/OrganizationAudienceNotice';
import { useQuestionWithSelection } from '../../hooks/questions/useQuestionWithSelection';
import type { RootScreenProps } from '../../navigation/types';

export function QuestionInviteesScreen({ route }: RootScreenProps<'QuestionInvitees'>) {
  const { t } = useTranslation('questions');
  const { data, failure, refetch } = useQuestionWithSelection(route.params.questionId);
  const subtitle =
    data && `${formatPeopleCount(data.question.inviteeCount)} · ${t('menu.inviteesHint')}`;

  return (
    <Screen header={<DetailHeader title={t('menu.invitees')} subtitle={subtitle} />}>
      {!data && failure && <ErrorState code={failure.code} onRetry={refetch} />}
      {!data && !failure && <LoadingState className="p-gutter" />}
      {data?.question.audience === 'selected' && <InviteeList selection={data.selection} />}
      {data?.question.audience === 'org' && (
        <View className="p-gutter">
          <OrganizationAudienceNotice />
        </View>
      )}
    </Screen>
  );
}
