import { FormStepLoader } from '../../components/questionForm/FormStepLoader';
import { AudienceStep } from '../../components/questionForm/AudienceStep';
import type { RootScreenProps } from '../../navigation/types';

export function QuestionAudienceScreen({ route }: RootScreenProps<'QuestionAudience'>) {
  return <FormStepLoader questionId={route.params?.questionId} Step={AudienceStep} />;
}
