export interface LengthRange {
  min: number;
  max: number;
}

/** Lengths in Unicode code points. */
export const TEXT_LIMITS = {
  title: { min: 5, max: 150 },
  details: { min: 0, max: 2000 },
  answer: { min: 2, max: 1000 },
  comment: { min: 1, max: 500 },
  search: { min: 0, max: 200 },
  name: { min: 1, max: 100 },
  password: { min: 15, max: 128 },
} as const satisfies Record<string, LengthRange>;

export const DEFAULT_PAGE_SIZE = 20;
export const MAX_PAGE_SIZE = 100;

export const MAX_SELECTED_MEMBERS = 10_000;
export const MAX_SELECTED_GROUPS = 1000;

/** Below this invitee count, writers on an anonymous question confirm before they post. */
export const SMALL_AUDIENCE_THRESHOLD = 5;

/** Unread counts stop here, so that counting stays cheap. Badges show "99+". */
export const MAX_UNREAD_COUNT = 100;

export const QUICK_VOTE_BATCH_SIZE = 10;
export const QUICK_VOTE_OFFER_THRESHOLD = 5;

export const PASSWORD_CODE_LENGTH = 8;
