import type { Note } from '@fernleaf/contract';

import type { MailDraft } from './mail-draft';
import type { NoteSpot } from './notes';
import { openRecords, type Records } from './records.store';
import type { StudentCore } from './student-core';

/** The id changes with the text, so that sending the very same draft again counts once. */
export interface TextDraft {
  id: string;
  text: string;
}

/** Keeps the spot or revision that the student began with, whatever has synced since. */
export interface NoteDraft {
  target: Note | NoteSpot;
  text: string;
}

/** What the student has typed and not yet sent. */
export interface Drafts {
  mail: Records<MailDraft>;
  replies: Records<TextDraft>;
  questions: Records<TextDraft>;
  notes: Records<NoteDraft>;
  targetGrades: Records<{ text: string }>;
}

export async function openDrafts({ shelves }: StudentCore): Promise<Drafts> {
  const shelf = shelves.personal.within('drafts');
  const [mail, replies, questions, notes, targetGrades] = await Promise.all([
    openRecords<MailDraft>(shelf.within('mail')),
    openRecords<TextDraft>(shelf.within('replies')),
    openRecords<TextDraft>(shelf.within('questions')),
    openRecords<NoteDraft>(shelf.within('notes')),
    openRecords<{ text: string }>(shelf.within('target-grades')),
  ]);
  return { mail, replies, questions, notes, targetGrades };
}
