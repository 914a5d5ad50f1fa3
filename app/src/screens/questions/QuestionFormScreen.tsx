import { FormStepLoader } from '../../components/questionForm/FormStepLoader';
import { WritingStep } from '../../components/questionForm/WritingStep';
import type { RootScreenProps } from '../../navigation/types';

export function QuestionFormScreen({ route }: RootScreenProps<'QuestionForm'>) {
  return <FormStepLoader questionId={route.params?.questionId} Step={WritingStep} />;
}
