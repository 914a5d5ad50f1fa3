import type { ColorName } from '../../theme/tokens';

/** Background and content colours that meet WCAG AA together. */
export const TONES = {
  neutral: { className: 'bg-subtle', color: 'secondary' },
  primary: { className: 'bg-primary-tint', color: 'primary' },
  accent: { className: 'bg-accent-tint', color: 'accent' },
  success: { className: 'bg-success-tint', color: 'success' },
  warning: { className: 'bg-warning-tint', color: 'warning-dark' },
  danger: { className: 'bg-danger-tint', color: 'danger' },
  solid: { className: 'bg-primary', color: 'white' },
} as const satisfies Record<string, { className: string; color: ColorName }>;

export type Tone = keyof typeof TONES;
