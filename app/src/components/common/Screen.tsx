import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, use } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from './Column';
import { FormScrollView } from './FormScrollView';
import { IsOfflineContext, OfflineBanner } from './OfflineBanner';

interface ScreenProps {
  /** A white bar above the content, usually a `DetailHeader`. */
  header?: ReactNode;
  /** A padded white bar pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** Puts `children` in a padded ScrollView, 12 pt apart. Leave it off for a list. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** Safe areas, the centred column, the offline banner and keyboard avoidance. */
export function Screen({ header, footer, isScrollable = false, children }: ScreenProps) {
  const isOffline = use(IsOfflineContext);
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };

  return (
    // The keyboard covers the bottom inset, so the offset takes the inset back out.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      className="flex-1 bg-page"
    >
      <View
        className={header ? 'border-b border-border bg-surface' : 'bg-page'}
        style={[sideInsets, { paddingTop: insets.top }]}
      >
        <Column>{header}</Column>
      </View>
      {isOffline && <OfflineBanner />}
      <View role="main" className="flex-1" style={sideInsets}>
        {isScrollable ? (
          <FormScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow">
            <Column className="grow gap-3 p-gutter">{children}</Column>
          </FormScrollView>
        ) : (
          <Column className="flex-1">{children}</Column>
        )}
      </View>
      <View
        className={footer ? 'border-t border-border bg-surface' : 'bg-page'}
        style={[sideInsets, { paddingBottom: bottomInset }]}
      >
        {footer ? <Column className="gap-2 px-gutter py-3">{footer}</Column> : null}
      </View>
    </KeyboardAvoidingView>
  );
}
