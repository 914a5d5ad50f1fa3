import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { DetailHeader, ErrorState, LoadingState, Screen } from '../../components/common';
import { AudienceStep } from '../../components/questionForm/AudienceStep';
import { WritingStep } from '../../components/questionForm/WritingStep';
import { useQuestionForm } from '../../hooks/questions/useQuestionForm';
import {
  type QuestionWithSelection,
  useQuestionWithSelection,
} from '../../hooks/questions/useQuestionWithSelection';
import type { QuestionFormParamList, RootScreenProps } from '../../navigation/types';

// The steps are routes, so that the back gesture and every back button return to step 1.
const Steps = createNativeStackNavigator<QuestionFormParamList>();

interface FormStepsProps {
  posted?: QuestionWithSelection;
}

function FormSteps({ posted }: FormStepsProps) {
  const form = useQuestionForm(posted);
  return (
    <Steps.Navigator screenOptions={{ headerShown: false }}>
      <Steps.Screen name="WritingStep">{() => <WritingStep form={form} />}</Steps.Screen>
      <Steps.Screen name="AudienceStep">{() => <AudienceStep form={form} />}</Steps.Screen>
    </Steps.Navigator>
  );
}

export function QuestionFormScreen({ route }: RootScreenProps<'QuestionForm'>) {
  const { t } = useTranslation('questionForm');
  const questionId = route.params?.questionId;
  const { data: posted, failure, refetch } = useQuestionWithSelection(questionId);

  if (posted || !questionId) return <FormSteps posted={posted} />;
  return (
    <Screen isScrollable header={<DetailHeader title={t('header.edit')} backVariant="close" />}>
      {failure ? <ErrorState code={failure.code} onRetry={refetch} /> : <LoadingState />}
    </Screen>
  );
}
