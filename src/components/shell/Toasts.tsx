import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/components/ui';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useRuntime } from '@/hooks/useRuntime';
import { ToastContext } from '@/hooks/useToast';
import { radius, space, themed } from '@/theme';

const BELOW_HEADER = 64;

/** Toasts stand at the top, where no keyboard covers them. */
export function Toasts({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { toastDuration } = useRuntime().timing;
  const [toast, setToast] = useState<{ text: string } | null>(null);
  const show = useCallback((text: string) => setToast({ text }), []);
  useAnnouncement(toast?.text);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), toastDuration);
    return () => clearTimeout(timer);
  }, [toast, toastDuration]);

  return (
    <ToastContext value={show}>
      {children}
      {toast && (
        <View role="alert" style={[styles.toast, { top: top + BELOW_HEADER }]}>
          <Text color="page">{toast.text}</Text>
        </View>
      )}
    </ToastContext>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    toast: {
      position: 'absolute',
      alignSelf: 'center',
      maxWidth: '90%',
      paddingHorizontal: space.lg,
      paddingVertical: space.md,
      borderRadius: radius.control,
      backgroundColor: colors.text,
      pointerEvents: 'none',
    },
  })
);
