import { createContext, useCallback, useContext } from 'react';
import { useTranslation } from 'react-i18next';

export const ToastContext = createContext<(text: string) => void>(() => {});

export function useToast(): (text: string) => void {
  return useContext(ToastContext);
}

/** Wraps a write to the phone's storage. It tells the student of a failure, and resolves false. */
export function useStoring(): (write: Promise<void>) => Promise<boolean> {
  const { t } = useTranslation();
  const toast = useToast();
  return useCallback(
    async write => {
      try {
        await write;
        return true;
      } catch {
        toast(t('common.notStored'));
        return false;
      }
    },
    [t, toast]
  );
}
