import { isolateText, type Question } from '@upwell/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Avatar } from '../common';

interface AskerLabelProps {
  question: Question;
  /** Shown after the name, such as the question's age. */
  suffixes?: string[];
}

export function AskerLabel({ question, suffixes = [] }: AskerLabelProps) {
  const { t } = useTranslation();
  const { anonymous, authorLabel, isMine } = question;
  const name = anonymous ? t('anonymous') : isolateText(authorLabel);

  return (
    <View className="max-w-full flex-row items-center gap-2">
      <Avatar name={anonymous ? null : authorLabel} />
      <AppText variant="caption" color="muted" numberOfLines={2} className="shrink text-left">
        {[isMine ? `${name} ${t('you')}` : name, ...suffixes].join(' · ')}
      </AppText>
    </View>
  );
}
