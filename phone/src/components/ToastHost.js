import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import topmost from '../hooks/topmost';
import { hideToast, useToast } from '../services/toasts';
import { SPACE } from '../theme';
import ToastCard from './page/ToastCard';

const ABOVE_FOOTER_AND_TABS = 140;
const LAYOUTS = { card: ({ props }) => <ToastCard {...props} />, success: () => null };
const useIsTopmost = topmost();

/** A page has its total at the top, and a sheet its buttons at the bottom, so each takes the other end. */
export default function ToastHost({ position = 'bottom' }) {
  const { top, bottom } = useSafeAreaInsets();
  const latest = useToast((state) => state.toast);
  const toast = useIsTopmost() ? latest : null;

  useEffect(() => {
    if (!toast) return undefined;
    Toast.show({ type: 'card', props: toast, autoHide: false });
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, toast.until - Date.now());
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    toast && (
      <Toast
        config={LAYOUTS}
        position={position}
        topOffset={top + SPACE.sm}
        bottomOffset={bottom + ABOVE_FOOTER_AND_TABS}
      />
    )
  );
}
