import { type ReactNode, useEffect } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { durationsMs, sizes } from '../../theme/tokens';

const ENTRANCE_OFFSET = 32;

const VARIANTS = {
  sheet: { frameClassName: 'justify-end', panelClassName: 'rounded-t-3xl', maxWidth: sizes.column },
  dialog: {
    frameClassName: 'justify-center px-6',
    panelClassName: 'rounded-3xl',
    maxWidth: sizes.dialog,
  },
} as const;

interface OverlayProps {
  variant: keyof typeof VARIANTS;
  label: string;
  /** Stays in view while `children` scroll. */
  header?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/**
 * A bottom sheet or centred dialog, open while mounted. The backdrop, Escape and Android's back
 * button call `onClose`. Menus and confirmations go through `useOverlay` instead.
 */
export function Overlay({ variant, label, header, onClose, children }: OverlayProps) {
  const { frameClassName, panelClassName, maxWidth } = VARIANTS[variant];
  const isSheet = variant === 'sheet';
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTRANCE_OFFSET);
  const entranceStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => offset.set(withTiming(0, { duration: durationsMs.medium })), [offset]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      <View
        className={`flex-1 items-center ${frameClassName}`}
        collapsable={false}
        onAccessibilityEscape={onClose}
      >
        {/* Not a Pressable, which would take the dialog's initial focus. */}
        <View
          className="absolute inset-0 bg-backdrop"
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <Animated.View style={[styles.panel, { maxWidth }, entranceStyle]}>
          <View
            className={`shrink overflow-hidden bg-surface ${panelClassName}`}
            style={{ paddingBottom: isSheet ? insets.bottom : 0 }}
          >
            {isSheet && <View className="my-2.5 h-1 w-10 self-center rounded-full bg-border" />}
            {header}
            <ScrollView bounces={false} keyboardShouldPersistTaps="handled">
              {children}
            </ScrollView>
          </View>
        </Animated.View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({ panel: { width: '100%', maxHeight: '85%' } });
