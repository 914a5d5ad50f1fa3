import { isQuestionOpen, type Question } from '@upwell/contract';
import { useTranslation } from 'react-i18next';
import {
  Button,
  DetailHeader,
  ErrorState,
  LoadingState,
  Screen,
  UserText,
} from '../../components/common';
import { ParticipationCard } from '../../components/dashboard/ParticipationCard';
import { TopAnswersChart } from '../../components/dashboard/TopAnswersChart';
import { Totals } from '../../components/dashboard/Totals';
import { useDashboard } from '../../hooks/useDashboard';
import { useNow } from '../../hooks/useNow';
import { formatDate } from '../../i18n';
import type { RootScreenProps } from '../../navigation/types';

export function DashboardScreen({ navigation, route }: RootScreenProps<'Dashboard'>) {
  const { questionId } = route.params;
  const { t } = useTranslation('dashboard');
  const now = useNow();
  const { question, dashboard, failure, refetch } = useDashboard(questionId);

  function formatStatus({ status, closesAt, closedAt }: Question) {
    if (isQuestionOpen({ status, closesAt }, now)) return t('open');
    return t('closed', { date: formatDate(closedAt ?? closesAt ?? now, 'long', now) });
  }

  function renderContent() {
    if (!question || !dashboard) {
      return failure ? <ErrorState code={failure.code} onRetry={refetch} /> : <LoadingState />;
    }
    return (
      <>
        <UserText role="heading" aria-level={2} variant="heading">
          {question.title}
        </UserText>
        <Totals dashboard={dashboard} />
        <ParticipationCard dashboard={dashboard} />
        <TopAnswersChart
          answers={dashboard.topAnswers}
          onOpenAnswer={answerId => navigation.navigate('AnswerThread', { questionId, answerId })}
        />
        <Button
          label={t('openQuestion')}
          trailingIcon="arrow-right"
          variant="text"
          size="small"
          className="self-center"
          onPress={() => navigation.navigate('QuestionDetail', { questionId }, { pop: true })}
        />
      </>
    );
  }

  return (
    <Screen
      isScrollable
      header={<DetailHeader title={t('title')} subtitle={question && formatStatus(question)} />}
    >
      {renderContent()}
    </Screen>
  );
}
