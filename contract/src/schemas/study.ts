import { z } from 'zod';

import { MAX_NOTE_LENGTH, MAX_NOTE_REVISIONS } from '../limits';

import { Count, Id, orNull, StorableString, Timestamp, Title, Uuid, writtenText } from './common';
import { Place } from './places';

const spot = {
  courseId: Id,
  bookletId: Id,
  place: Place,
  progress: z.number().min(0).max(1),
  section: orNull(StorableString.max(1_000)),
};

/** The server keeps the newest one for each booklet and format. */
export const ReadingPosition = z.object({ ...spot, deviceId: Uuid, updatedAt: Timestamp });
export type ReadingPosition = z.infer<typeof ReadingPosition>;

const noteFields = {
  ...spot,
  bookletTitle: Title,
  bookletVersion: Count,
  text: orNull(writtenText(MAX_NOTE_LENGTH)).describe('Null for a bookmark'),
  revision: Uuid.describe('Made anew by the app for each edit'),
  updatedAt: Timestamp,
};

export const Note = z.object({ id: Uuid, ...noteFields });
export type Note = z.infer<typeof Note>;

const Revisions = z.array(Uuid).max(MAX_NOTE_REVISIONS);

/** Several revisions, because an offline device cannot know which of its edits have arrived. */
export const NoteEdit = z.object({
  ...noteFields,
  basedOn: Revisions.describe('The revisions that this edit may replace'),
});
export type NoteEdit = z.infer<typeof NoteEdit>;

export const NoteRemoval = z.object({
  basedOn: Revisions.describe('The revisions that may be removed'),
});
export type NoteRemoval = z.infer<typeof NoteRemoval>;
