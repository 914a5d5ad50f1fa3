import { useEffect } from 'react';
import { selectHasSessionExpired, selectProfile, useAppStore } from '../store';
import { watchState } from '../store/watchState';

/**
 * The screen that one member left must not open for the next. After an expired session the link
 * stays, since a mailed link is often what reveals the expiry.
 */
export function usePendingLinkReset(clearPendingLink: () => void): void {
  const store = useAppStore();

  // A store subscription runs before the next member's navigator mounts and reads the link.
  useEffect(() => {
    let lastMemberId = selectProfile(store.getState())?.id;
    return watchState(
      store,
      state => selectProfile(state)?.id,
      memberId => {
        const isSignOut = !memberId && !selectHasSessionExpired(store.getState());
        const isOtherMember = memberId && lastMemberId && memberId !== lastMemberId;
        if (isSignOut || isOtherMember) clearPendingLink();
        if (isSignOut || memberId) lastMemberId = memberId;
      },
    );
  }, [store, clearPendingLink]);
}
