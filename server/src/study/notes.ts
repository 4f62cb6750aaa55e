import {
  MAX_NOTE_REVISIONS,
  MAX_NOTES_PER_COURSE,
  type Note,
  type NoteEdit,
} from '@fernleaf/contract';

import type { Database } from '../database/connection';
import { isAnyOf, takeTurn } from '../database/expressions';
import { tooLarge } from '../http/refusals';

export function listNotes(db: Database, studentId: string, courseId: string): Promise<Note[]> {
  return db
    .selectFrom('notes')
    .select(['id', 'courseId', 'bookletId', 'bookletTitle', 'bookletVersion', 'place'])
    .select(['progress', 'section', 'text', 'revision', 'updatedAt'])
    .where('studentId', '=', studentId)
    .where('courseId', '=', courseId)
    .orderBy('id')
    .execute();
}

/**
 * An edit replaces only a revision that its device has seen. If another device has changed the
 * note since, the edit becomes a second note, so that both texts are kept.
 */
export function saveNote(
  db: Database,
  studentId: string,
  id: string,
  { basedOn, ...edit }: NoteEdit
): Promise<void> {
  return db.transaction().execute(async trx => {
    await takeTurn(trx, 'notes', studentId);
    const notes = await trx
      .selectFrom('notes')
      .select(['id', 'revision', 'pastRevisions'])
      .where('studentId', '=', studentId)
      .where('courseId', '=', edit.courseId)
      .execute();

    const isRepeat = notes.some(note =>
      [note.revision, ...note.pastRevisions].includes(edit.revision)
    );
    if (isRepeat) return;

    const replaced = notes.find(note => basedOn.includes(note.revision));
    if (replaced) {
      const pastRevisions = [...replaced.pastRevisions, replaced.revision].slice(
        -MAX_NOTE_REVISIONS
      );
      await trx
        .updateTable('notes')
        .set({ ...edit, pastRevisions })
        .where('studentId', '=', studentId)
        .where('id', '=', replaced.id)
        .execute();
      return;
    }

    if (notes.length >= MAX_NOTES_PER_COURSE) {
      throw tooLarge('courseId', `a course holds at most ${MAX_NOTES_PER_COURSE} notes`);
    }
    const isIdTaken = notes.some(note => note.id === id);
    await trx
      .insertInto('notes')
      .values({ ...edit, studentId, id: isIdTaken ? edit.revision : id })
      .execute();
  });
}

/** Goes by revision, so it finds a copy made by a conflict, and spares another device's edit. */
export async function removeNote(
  db: Database,
  studentId: string,
  basedOn: string[]
): Promise<void> {
  await db
    .deleteFrom('notes')
    .where('studentId', '=', studentId)
    .where(isAnyOf('revision', basedOn))
    .execute();
}
