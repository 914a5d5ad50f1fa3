import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon, Touchable, UserText } from '../common';
import { getLineCountProps } from './getLineCountProps';

const MAX_LINE_COUNT = 8;

interface FoldedTextProps {
  text: string;
}

/**
 * "Read more" covers the last two lines instead of following them. A row's height therefore does
 * not depend on the line count, which arrives after the row is on screen.
 */
export function FoldedText({ text }: FoldedTextProps) {
  const { t } = useTranslation('answers');
  const [isLong, setIsLong] = useState(false);
  const [expandedText, setExpandedText] = useState<string>();
  const isExpanded = expandedText === text;

  return (
    <View>
      <UserText
        hasLinks
        numberOfLines={isExpanded ? undefined : MAX_LINE_COUNT}
        {...getLineCountProps(lineCount => setIsLong(lineCount >= MAX_LINE_COUNT))}
      >
        {text}
      </UserText>
      {isLong && (
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => setExpandedText(isExpanded ? undefined : text)}
          className={`flex-row items-center gap-0.5 bg-surface ${isExpanded ? '' : 'absolute inset-x-0 bottom-0'}`}
        >
          <AppText variant="label" color="primary">
            {t(isExpanded ? 'card.showLess' : 'card.readMore')}
          </AppText>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="primary" />
          {/* Two blank lines give the button their height at every text size. */}
          <AppText aria-hidden>{' \n '}</AppText>
        </Touchable>
      )}
    </View>
  );
}
