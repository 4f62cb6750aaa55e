import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { notesOf } from '@/services/study.service';
import { type NoteSpot, removeNote, saveNote, shownNotes } from '@/store/notes';
import { type List, MAX_NOTES_PER_COURSE, type Note } from '@fernleaf/contract';

import { useRecords } from './useRecords';
import { type Reading, useResource } from './useResource';
import { useStoring } from './useStoring';
import { useStudentScope } from './useStudentScope';

export interface Notes extends Reading<List<Note>> {
  notes: Note[];
  isSynced(note: Note): boolean;
  /** Resolves with why it was not saved, or with null. */
  save(target: Note | NoteSpot, text: string | null): Promise<string | null>;
  remove(note: Note): void;
}

export function useNotes(courseId: string): Notes {
  const { t } = useTranslation();
  const scope = useStudentScope();
  const storing = useStoring();
  const reading = useResource(notesOf(courseId));
  const waiting = useRecords(scope.pending.records);
  const synced = reading.data;
  const notes = useMemo(
    () => shownNotes(courseId, synced?.items ?? [], waiting),
    [courseId, synced, waiting]
  );

  return {
    ...reading,
    notes,
    isSynced: note => synced?.items.includes(note) ?? false,
    async save(target, text) {
      const isFull = !('id' in target) && notes.length >= MAX_NOTES_PER_COURSE;
      if (isFull) return t('notes.full', { limit: MAX_NOTES_PER_COURSE });
      return saveNote(scope, target, text).then(
        () => null,
        () => t('common.notStored')
      );
    },
    remove: note => storing(removeNote(scope, note)),
  };
}
