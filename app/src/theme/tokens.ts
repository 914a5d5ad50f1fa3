/** The design tokens. Tailwind reads them, so `colors.primary` is also `bg-primary`. */
export const colors = {
  transparent: 'transparent',
  white: '#FFFFFF',

  page: '#F8FAFC',
  surface: '#FFFFFF',
  subtle: '#F3F4F6',
  border: '#E5E7EB',
  backdrop: 'rgba(17, 24, 39, 0.5)',

  foreground: '#111827',
  secondary: '#4B5563',
  /** Meets WCAG AA on `page` and `surface` only. Use `secondary` on any other background. */
  muted: '#6B7280',

  primary: '#4F46E5',
  'primary-light': '#6366F1',
  'primary-dark': '#3730A3',
  'primary-tint': '#EEF2FF',

  accent: '#6D28D9',
  'accent-light': '#8B5CF6',
  'accent-soft': '#E6D6FF',
  'accent-tint': '#F5F3FF',

  info: '#2563EB',

  success: '#047857',
  'success-light': '#10B981',
  'success-tint': '#ECFDF5',

  warning: '#B45309',
  'warning-dark': '#92400E',
  'warning-light': '#F59E0B',
  'warning-tint': '#FEF3C7',

  danger: '#B91C1C',
  'danger-light': '#EF4444',
  'danger-tint': '#FEF2F2',
} as const;

export type ColorName = keyof typeof colors;

export const gradients = {
  brand: ['#3933C6', '#A05FFF'],
  /** Ends darker than `brand`, so that a white label meets WCAG AA at any width. */
  button: ['#3933C6', '#9050F5'],
  avatar: ['#2563EB', '#7C3AED'],
} as const;

export const shadows = {
  card: '0 2px 8px rgba(17, 24, 39, 0.07)',
  raised: '0 1px 3px rgba(17, 24, 39, 0.12)',
  brand: '0 4px 10px rgba(79, 70, 229, 0.3)',
  overlay: '0 8px 24px rgba(17, 24, 39, 0.2)',
} as const;

/** One family per weight, because Android ignores `fontWeight` for fonts loaded at run time. */
export const fontFamilies = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export type FontWeight = keyof typeof fontFamilies;

export const typeScale = {
  display: { fontSize: 30, lineHeight: 36, weight: 'bold' },
  headline: { fontSize: 22, lineHeight: 31, weight: 'bold' },
  title: { fontSize: 20, lineHeight: 26, weight: 'bold' },
  heading: { fontSize: 17, lineHeight: 23, weight: 'bold' },
  subheading: { fontSize: 16, lineHeight: 22, weight: 'semibold' },
  body: { fontSize: 15, lineHeight: 22, weight: 'regular' },
  label: { fontSize: 14, lineHeight: 20, weight: 'semibold' },
  caption: { fontSize: 13, lineHeight: 18, weight: 'regular' },
  micro: { fontSize: 12, lineHeight: 16, weight: 'semibold' },
} as const satisfies Record<string, { fontSize: number; lineHeight: number; weight: FontWeight }>;

export type TextVariant = keyof typeof typeScale;

/** In points. Also Tailwind spacing: `px-gutter`, `min-h-target`, `max-w-column`. */
export const sizes = { gutter: 16, target: 44, dialog: 400, column: 680 } as const;

export const durationsMs = { short: 150, medium: 220 } as const;
