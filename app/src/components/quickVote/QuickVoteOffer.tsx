import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../common';

interface QuickVoteOfferProps {
  questionId: string;
  count: number;
  isAfterPosting?: boolean;
}

export function QuickVoteOffer({ questionId, count, isAfterPosting }: QuickVoteOfferProps) {
  const { t } = useTranslation('answers');
  const navigation = useNavigation();
  return (
    <Notice
      icon="cards-outline"
      title={t(isAfterPosting ? 'quickVote.offerAfterPosting' : 'quickVote.offer')}
      message={t('quickVote.offerHint', { amount: count })}
      onPress={() => navigation.navigate('QuickVote', { questionId })}
    />
  );
}
