import { countCharacters, isolateText, type UnscoredAnswer } from '@upwell/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { AppText, Avatar, Card, Icon, UserText } from '../common';

const MAX_HEADLINE_LENGTH = 200;

interface QuickVoteCardProps {
  answer: UnscoredAnswer;
  isAnonymous: boolean;
}

export function QuickVoteCard({ answer, isAnonymous }: QuickVoteCardProps) {
  const { t } = useTranslation(['answers', 'common']);
  const [frameHeight, setFrameHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isShort = countCharacters(answer.text) <= MAX_HEADLINE_LENGTH;

  return (
    <Card className="flex-1 gap-3 p-5" style={styles.card}>
      <View className="flex-row items-center gap-2">
        <Avatar name={isAnonymous ? null : answer.authorLabel} />
        <AppText variant="caption" color="muted" numberOfLines={1} className="shrink">
          {isAnonymous ? t('common:anonymous') : isolateText(answer.authorLabel)}
        </AppText>
      </View>
      {/* Scrolls only when the text overflows, since scrolling takes vertical drags from the swipe. */}
      <ScrollView
        scrollEnabled={contentHeight > frameHeight + 1}
        onLayout={event => setFrameHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        contentContainerStyle={styles.content}
      >
        <UserText
          testID="quick-vote-text"
          variant={isShort ? 'headline' : 'heading'}
          weight={isShort ? 'medium' : 'regular'}
        >
          {answer.text}
        </UserText>
      </ScrollView>
      <View className="flex-row items-center gap-2">
        <Icon name="eye-off-outline" size={16} color="muted" />
        <AppText variant="caption" color="muted" maxFontSizeMultiplier={1.3} className="shrink">
          {t('quickVote.hiddenScores')}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: 24 },
  content: { flexGrow: 1, justifyContent: 'center' },
});
