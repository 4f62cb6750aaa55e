import type { List, Note, NoteEdit, NoteRemoval, ReadingPosition } from '@fernleaf/contract';

import type { Change } from './change';
import { path, type Resource } from './resource';

export const syncedPositions: Resource<List<ReadingPosition>> = { path: '/positions' };

export function notesOf(courseId: string): Resource<List<Note>> {
  return { path: path`/courses/${courseId}/notes` };
}

export function positionChange(position: ReadingPosition): Change<ReadingPosition> {
  const key = `position/${position.place.format}/${position.bookletId}`;
  return { key, method: 'PUT', path: syncedPositions.path, body: position, affects: [] };
}

export interface NoteChange extends Change<NoteEdit | NoteRemoval> {
  noteId: string;
}

export function isNoteChange(change: Change): change is NoteChange {
  return 'noteId' in change;
}

export function noteEdit({ id, ...fields }: Note, basedOn: string[]): NoteChange {
  return {
    key: `note/${id}`,
    noteId: id,
    method: 'PUT',
    path: path`/notes/${id}`,
    body: { ...fields, basedOn },
    affects: [notesOf(fields.courseId)],
  };
}

export function noteRemoval(note: Note, basedOn: string[]): NoteChange {
  return {
    ...noteEdit(note, basedOn),
    method: 'POST',
    path: '/note-removals',
    body: { basedOn },
  };
}
