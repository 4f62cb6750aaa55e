import isEqual from 'fast-deep-equal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui';
import { useBusy } from '@/hooks/useBusy';
import { useNotes } from '@/hooks/useNotes';
import { useToast } from '@/hooks/useToast';
import type { NoteSpot } from '@/store/notes';

export function BookmarkButton({
  courseId,
  spot,
}: {
  courseId: string;
  spot: NoteSpot | null;
}): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const [, once] = useBusy();
  const { notes, save, remove } = useNotes(courseId);
  const bookmark = notes.find(
    note =>
      note.text === null && note.bookletId === spot?.bookletId && isEqual(note.place, spot.place)
  );

  async function add(): Promise<void> {
    const problem = spot && (await save(spot, null));
    if (problem) toast(problem);
  }

  if (bookmark)
    return (
      <IconButton
        icon="bookmark"
        tone="warning"
        label={t('notes.removeBookmark')}
        onPress={() => remove(bookmark)}
      />
    );
  return (
    <IconButton
      icon="bookmark-outline"
      label={t('notes.addBookmark')}
      disabled={!spot}
      onPress={() => once(add)}
    />
  );
}
