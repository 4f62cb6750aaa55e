import type { Change } from '@/services/change';
import { isNoteChange, noteEdit, noteRemoval } from '@/services/study.service';
import { MAX_NOTE_REVISIONS, type Note } from '@fernleaf/contract';

import type { StudentScope } from './student-scope';

/** Where in which booklet a note belongs. */
export type NoteSpot = Omit<Note, 'id' | 'text' | 'revision' | 'updatedAt'>;

/** The server's notes with the waiting edits and removals laid over them, in reading order. */
export function shownNotes(courseId: string, synced: Note[], waiting: Change[]): Note[] {
  const notes = new Map(synced.map(note => [note.id, note]));
  for (const { noteId: id, body } of waiting.filter(isNoteChange)) {
    if (!('revision' in body)) notes.delete(id);
    else if (body.courseId === courseId) notes.set(id, { ...body, id });
  }
  return [...notes.values()].sort((a, b) => a.progress - b.progress);
}

/** The note's revision and, if that has not been synced, all those that it grew from. */
function lineageOf({ pending }: StudentScope, note: Note): string[] {
  const waiting = pending.records
    .all()
    .filter(isNoteChange)
    .find(({ noteId }) => noteId === note.id);
  const [synced, ...later] = [...(waiting?.body.basedOn ?? []), note.revision];
  const roomForLater = MAX_NOTE_REVISIONS - 1;
  return [synced, ...later.slice(-roomForLater)];
}

/** Null text makes a bookmark. */
export function saveNote(
  scope: StudentScope,
  target: Note | NoteSpot,
  text: string | null
): Promise<void> {
  const { randomId } = scope.device.system;
  const note = {
    id: randomId(),
    ...target,
    text,
    revision: randomId(),
    updatedAt: new Date().toISOString(),
  };
  return scope.pending.add(noteEdit(note, 'id' in target ? lineageOf(scope, target) : []));
}

export async function removeNote(scope: StudentScope, note: Note): Promise<void> {
  await scope.pending.add(noteRemoval(note, lineageOf(scope, note)));
  await scope.drafts.notes.remove(note.id);
}
