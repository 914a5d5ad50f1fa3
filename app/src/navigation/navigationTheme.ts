import type { Theme } from '@react-navigation/native';
import { colors, fontFamilies } from '../theme/tokens';

const mediumFont = { fontFamily: fontFamilies.medium, fontWeight: 'normal' } as const;
const boldFont = { fontFamily: fontFamilies.bold, fontWeight: 'normal' } as const;

export const navigationTheme: Theme = {
  dark: false,
  colors: {
    primary: colors.primary,
    background: colors.page,
    card: colors.surface,
    text: colors.foreground,
    border: colors.border,
    notification: colors.danger,
  },
  fonts: { regular: mediumFont, medium: mediumFont, bold: boldFont, heavy: boldFont },
};
