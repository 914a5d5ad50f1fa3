import { MAX_UNREAD_COUNT, type Notification } from '@upwell/contract';
import { i18n } from './i18n';

export function translateNotification({ type, count }: Notification): string {
  return i18n.t(`types.${type}`, { ns: 'notifications', count });
}

/** The server stops counting at `MAX_UNREAD_COUNT`, which shows as "99+". */
export function formatUnreadCount(count: number): string {
  return count < MAX_UNREAD_COUNT ? String(count) : `${MAX_UNREAD_COUNT - 1}+`;
}
