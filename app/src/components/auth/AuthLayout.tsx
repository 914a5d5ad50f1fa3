import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import { colors, sizes } from '../../theme/tokens';
import { AppText, Mark } from '../common';

const CURVES = {
  top: { className: 'top-0', path: 'M0 0H390V70C290 170 150 60 0 190Z' },
  bottom: { className: 'bottom-0', path: 'M390 190H0V120C100 20 240 130 390 0Z' },
};

interface CurveProps {
  edge: keyof typeof CURVES;
}

/** Takes only the height that the form leaves, so it never lies under text. */
function Curve({ edge }: CurveProps) {
  const { className, path } = CURVES[edge];
  const insets = useSafeAreaInsets();
  return (
    <View aria-hidden className="grow" style={{ minHeight: insets[edge] + sizes.gutter }}>
      <View className={`absolute inset-x-0 h-full max-h-56 ${className}`}>
        <Svg width="100%" height="100%" viewBox="0 0 390 190" preserveAspectRatio="none">
          <Path d={path} fill={colors['accent-soft']} />
        </Svg>
      </View>
    </View>
  );
}

interface AuthLayoutProps {
  children: ReactNode;
}

export function AuthLayout({ children }: AuthLayoutProps) {
  const { t } = useTranslation('auth');
  const scrollViewRef = useRef<ScrollView>(null);

  function scrollFormAboveKeyboard() {
    if (Keyboard.isVisible()) scrollViewRef.current?.scrollToEnd();
  }

  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-surface">
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow"
        onLayout={scrollFormAboveKeyboard}
        onContentSizeChange={scrollFormAboveKeyboard}
      >
        <Curve edge="top" />
        <View role="main" className="w-full max-w-dialog gap-3.5 self-center px-6 py-3">
          <View className="mb-3 items-center gap-1">
            <Mark />
            <AppText role="heading" variant="display" className="mt-2.5">
              {t('appName')}
            </AppText>
            <AppText color="muted" className="text-center">
              {t('tagline')}
            </AppText>
          </View>
          {children}
        </View>
        <Curve edge="bottom" />
      </ScrollView>
    </KeyboardAvoidingView>
  );
}
