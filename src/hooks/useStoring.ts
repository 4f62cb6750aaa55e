import { useTranslation } from 'react-i18next';

import { useToast } from './useToast';

/** Wraps a write to the phone's storage. It tells the student of a failure, and resolves false. */
export function useStoring(): (write: Promise<void>) => Promise<boolean> {
  const { t } = useTranslation();
  const toast = useToast();
  return async write => {
    try {
      await write;
      return true;
    } catch {
      toast(t('common.notStored'));
      return false;
    }
  };
}
