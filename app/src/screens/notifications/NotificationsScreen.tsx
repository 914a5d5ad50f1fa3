import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  Button,
  EmptyState,
  PagedListView,
  RefreshButton,
  Screen,
  showToast,
  TitleHeader,
} from '../../components/common';
import { NotificationRow } from '../../components/notifications/NotificationRow';
import { useNotificationList } from '../../hooks/data';
import { useOpenNotification } from '../../hooks/useOpenNotification';
import { formatUnreadCount, translateError } from '../../i18n';
import {
  markNotificationsRead,
  selectUnreadCount,
  useAppDispatch,
  useAppSelector,
} from '../../store';

export function NotificationsScreen() {
  const { t } = useTranslation(['notifications', 'common']);
  const dispatch = useAppDispatch();
  const list = useNotificationList();
  const unreadCount = useAppSelector(selectUnreadCount);
  const openNotification = useOpenNotification();

  async function markAllRead() {
    const { failure } = await dispatch(markNotificationsRead());
    if (failure) showToast(translateError(failure.code), { tone: 'error' });
  }

  return (
    <Screen>
      <TitleHeader
        title={t('common:tabs.notifications')}
        actions={
          <RefreshButton
            variant="surface"
            isRefreshing={list.isRefreshing}
            onRefresh={list.refresh}
          />
        }
      />
      {list.items.length > 0 && (
        <View className="-mt-3 min-h-target flex-row flex-wrap items-center justify-between pl-gutter">
          <AppText variant="caption" color="muted">
            {unreadCount > 0
              ? t('unread', { unread: formatUnreadCount(unreadCount) })
              : t('allRead')}
          </AppText>
          {unreadCount > 0 && (
            <Button
              label={t('markAllRead')}
              icon="check-all"
              variant="text"
              size="small"
              onPress={markAllRead}
            />
          )}
        </View>
      )}
      <PagedListView
        list={list}
        renderItem={item => <NotificationRow notification={item} onPress={openNotification} />}
        emptyState={
          <EmptyState icon="bell-outline" title={t('empty.title')} message={t('empty.message')} />
        }
      />
    </Screen>
  );
}
