import { StackActions, useNavigation } from '@react-navigation/native';
import { isolateText, similarQuestionsRequestSchema } from '@upwell/contract';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApiQuery } from '../../hooks/data';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import type { Api } from '../../services/api/api';
import { Notice } from '../common';

interface SimilarQuestionsProps {
  title: string;
}

export function SimilarQuestions({ title }: SimilarQuestionsProps) {
  const { t } = useTranslation('questionForm');
  const navigation = useNavigation();
  const debouncedTitle = useDebouncedValue(title);
  const findSimilarQuestions = useMemo(() => {
    const { data: request } = similarQuestionsRequestSchema.safeParse({ title: debouncedTitle });
    return request ? (api: Api) => api.findSimilarQuestions(request) : null;
  }, [debouncedTitle]);
  const { data } = useApiQuery(findSimilarQuestions, { keepPreviousData: true });

  if (!data?.items.length) return null;
  return (
    <View className="gap-1.5">
      {data.items.map(question => (
        <Notice
          key={question.id}
          icon="lightbulb-outline"
          title={t('title.alreadyOpen')}
          message={isolateText(question.title)}
          onPress={() =>
            navigation.dispatch(StackActions.push('QuestionDetail', { questionId: question.id }))
          }
        />
      ))}
    </View>
  );
}
