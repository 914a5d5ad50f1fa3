import type { UnreadCount } from '@upwell/contract';
import { entitiesReceived } from '../cache/cacheSlice';
import { callApi } from '../callApi';
import type { Result } from '../result';
import type { AppThunk } from '../types';

/** Without `ids`, marks all. The change shows at once, and is undone if the request fails. */
export function markNotificationsRead(ids?: string[]): AppThunk<Promise<Result<UnreadCount>>> {
  return async (dispatch, getState) => {
    const { notifications, unreadCount } = getState().cache;
    const unreadItems = Object.values(notifications).filter(
      item => !item.read && (!ids || ids.includes(item.id)),
    );
    dispatch(
      entitiesReceived({
        notifications: unreadItems.map(item => ({ ...item, read: true })),
        unreadCount: ids ? Math.max(unreadCount - unreadItems.length, 0) : 0,
      }),
    );

    const result = await dispatch(callApi(api => api.markNotificationsRead({ ids })));
    if (result.ok) dispatch(entitiesReceived(result.data));
    else if (result.failure.code !== 'unauthenticated') {
      dispatch(entitiesReceived({ notifications: unreadItems, unreadCount }));
    }
    return result;
  };
}
