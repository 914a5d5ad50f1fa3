import type { Dashboard } from '@upwell/contract';
import { useTranslation } from 'react-i18next';
import { AppText, Card, EmptyState, Touchable, UserText } from '../common';
import { getBarExtent } from './barGeometry';
import { ScoreBar } from './ScoreBar';

interface TopAnswersChartProps {
  answers: Dashboard['topAnswers'];
  onOpenAnswer: (answerId: string) => void;
}

export function TopAnswersChart({ answers, onOpenAnswer }: TopAnswersChartProps) {
  const { t } = useTranslation('dashboard');
  const scores = answers.map(answer => answer.score);

  return (
    <Card className="gap-3 p-4">
      <AppText role="heading" aria-level={2} variant="subheading" weight="bold">
        {t('topAnswers')}
      </AppText>
      {answers.length === 0 && (
        <EmptyState icon="chart-bar" title={t('empty.title')} message={t('empty.message')} />
      )}
      {answers.map(({ id, text, score }) => (
        <Touchable
          key={id}
          aria-label={t('bar', { score, text })}
          className="flex-col-reverse gap-1 rounded-lg"
          onPress={() => onOpenAnswer(id)}
        >
          {/* In the order of the accessible name (WCAG 2.5.3), and drawn in reverse. */}
          <ScoreBar score={score} {...getBarExtent(score, scores)} />
          <UserText variant="label" weight="regular" numberOfLines={3}>
            {text}
          </UserText>
        </Touchable>
      ))}
    </Card>
  );
}
