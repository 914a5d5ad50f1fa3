// In hours, because date-fns adds days by the local calendar, where a day can have 25 hours.

/** Counted from the sign-in. Refreshing does not extend a session. */
export const SESSION_LIFETIMES = {
  password: { hours: 90 * 24 },
  // Someone whom the identity provider no longer knows loses access within this time.
  sso: { hours: 7 * 24 },
  portal: { hours: 8 },
};

export type SessionKind = keyof typeof SESSION_LIFETIMES;

export const ACCESS_TOKEN_LIFETIME = { hours: 1 };

/** How long a refresh token still works after the first use of its successor. */
export const REFRESH_GRACE_PERIOD = { seconds: 60 };

/** How long a superseded refresh token is kept, so that its reuse can be detected. */
export const SUPERSEDED_TOKEN_RETENTION = { hours: 30 * 24 };
