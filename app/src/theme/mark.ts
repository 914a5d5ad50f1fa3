/** Upwell's mark: three chevrons that widen and brighten as they rise. */
export const mark = {
  size: 72,
  cornerRadius: 21,
  strokeWidth: 4.5,
  chevrons: [
    { path: 'M23 31 36 18 49 31', opacity: 1 },
    { path: 'M25.5 42 36 31.5 46.5 42', opacity: 0.8 },
    { path: 'M28 53 36 45 44 53', opacity: 0.6 },
  ],
} as const;
