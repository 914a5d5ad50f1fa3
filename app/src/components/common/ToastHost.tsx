import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { type ColorName, shadows } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import type { ToastOptions } from './showToast';
import { Touchable } from './Touchable';

/** Keeps a toast clear of the header's buttons. */
const HEADER_CLEARANCE = 76;

interface ToastCardProps {
  message: string;
  icon: IconName;
  iconColor: ColorName;
  action: ToastOptions['action'];
}

function ToastCard({ message, icon, iconColor, action }: ToastCardProps) {
  useAnnouncement(message);
  return (
    <View
      className="mx-gutter min-h-12 max-w-dialog flex-row items-center gap-2.5 rounded-2xl bg-foreground px-4"
      style={{ boxShadow: shadows.overlay }}
    >
      <Icon name={icon} size={20} color={iconColor} />
      <AppText role="alert" variant="label" weight="medium" color="white" className="shrink py-3">
        {message}
      </AppText>
      {action && (
        <Touchable
          className="min-h-target min-w-target items-center justify-center rounded-xl"
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        >
          <AppText variant="label" color="accent-soft">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

function renderToast(params: ToastConfigParams<ToastOptions>, icon: IconName, color: ColorName) {
  const { isVisible, text1, props } = params;
  // The library keeps a hidden toast mounted, where screen readers and Tab would still reach it.
  if (!isVisible || !text1) return null;
  return <ToastCard message={text1} icon={icon} iconColor={color} action={props.action} />;
}

const TOAST_CONFIG: ToastConfig = {
  info: params => renderToast(params, 'information-outline', 'accent-soft'),
  success: params => renderToast(params, 'check-circle', 'success-light'),
  error: params => renderToast(params, 'alert-circle', 'warning-light'),
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + HEADER_CLEARANCE} />;
}
