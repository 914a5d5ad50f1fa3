import Toast from 'react-native-toast-message';

const VISIBILITY_MS = 4000;
const VISIBILITY_WITH_ACTION_MS = 10_000;

export interface ToastOptions {
  tone?: 'info' | 'success' | 'error';
  action?: { label: string; onPress: () => void };
}

export function showToast(message: string, { tone = 'info', action }: ToastOptions = {}) {
  Toast.show({
    type: tone,
    text1: message,
    props: { action },
    visibilityTime: action ? VISIBILITY_WITH_ACTION_MS : VISIBILITY_MS,
  });
}
