import type { Question } from '@upwell/contract';
import type { ColorName } from '../../theme/tokens';

export function getEdgeColor(question: Pick<Question, 'anonymous'>): ColorName {
  return question.anonymous ? 'accent-light' : 'primary-light';
}
