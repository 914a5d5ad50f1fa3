import type { Notification, NotificationType } from '@upwell/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { formatAge, translateNotification } from '../../i18n';
import { AppText, Card, type IconName, IconTile, type Tone, Touchable, UserText } from '../common';

const TILES: Record<NotificationType, { icon: IconName; tone: Tone }> = {
  invite: { icon: 'help-circle-outline', tone: 'primary' },
  vote: { icon: 'swap-vertical-bold', tone: 'success' },
  comment: { icon: 'comment-outline', tone: 'accent' },
  closed: { icon: 'chart-bar', tone: 'warning' },
};

interface NotificationRowProps {
  notification: Notification;
  onPress: (notification: Notification) => void;
}

export function NotificationRow({ notification, onPress }: NotificationRowProps) {
  const { t } = useTranslation('notifications');
  const { type, read, questionTitle, createdAt } = notification;
  const summary = translateNotification(notification);
  const age = formatAge(createdAt, useNow());

  return (
    <Touchable className="rounded-2xl" onPress={() => onPress(notification)}>
      <Card edge={read ? 'surface' : 'primary-light'} className="flex-row gap-3 p-3.5 pl-3">
        <IconTile {...TILES[type]} isRound />
        <View className="flex-1 gap-0.5">
          <AppText variant="label" weight={read ? 'medium' : 'bold'}>
            {summary}
          </AppText>
          <UserText variant="label" weight="regular" color="secondary" numberOfLines={2}>
            {questionTitle}
          </UserText>
        </View>
        <View className="items-end gap-2">
          <AppText variant="caption" color="muted">
            {age}
          </AppText>
          {!read && (
            <View
              role="img"
              aria-label={t('isUnread')}
              className="h-2.5 w-2.5 rounded-full bg-primary"
            />
          )}
        </View>
      </Card>
    </Touchable>
  );
}
