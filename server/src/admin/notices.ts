/** Confirmations that follow a redirect. URLs carry only the key, so a link cannot add text. */
export const NOTICES = {
  member_added: 'Member added. Send a welcome email to tell them how to sign in.',
  member_saved: 'Changes saved.',
  member_deactivated: 'Member deactivated and signed out everywhere.',
  member_reactivated: 'Member reactivated. They can sign in again.',
  welcome_sent: 'The welcome email is on its way.',
  group_created: 'Group created. Search for people to add to it.',
  group_renamed: 'Group renamed.',
  group_deleted: 'Group deleted.',
  group_member_added: 'Added to the group.',
  group_member_removed: 'Removed from the group.',
  sso_saved: 'Settings saved.',
  sso_enabled: 'Single sign-on is now on.',
  sso_disabled: 'Single sign-on is now off. Members sign in with a password.',
  signed_out: 'You have signed out.',
};

export type NoticeKey = keyof typeof NOTICES;
