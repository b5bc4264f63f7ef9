import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import topmost from '../hooks/topmost';
import { hideToast, useToast } from '../services/toasts';
import ToastCard from './page/ToastCard';

const BELOW_HEADER = 64;
const LAYOUTS = { card: ({ props }) => <ToastCard {...props} />, success: () => null };
const useIsTopmost = topmost();

export default function ToastHost() {
  const { top } = useSafeAreaInsets();
  const latest = useToast((state) => state.toast);
  const toast = useIsTopmost() ? latest : null;

  useEffect(() => {
    if (!toast) return undefined;
    Toast.show({ type: 'card', props: toast, autoHide: false });
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, toast.until - Date.now());
    return () => clearTimeout(timer);
  }, [toast]);

  return toast && <Toast config={LAYOUTS} topOffset={top + BELOW_HEADER} />;
}
