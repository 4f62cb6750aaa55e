export const MB = 1_048_576;

/** Lengths are in characters, as `countCharacters` counts them. */
export const MAX_SUBJECT_LENGTH = 120;
export const MAX_BODY_LENGTH = 5_000;
export const MAX_QUESTION_LENGTH = 1_000;
export const MAX_NOTE_LENGTH = 5_000;
export const MAX_TITLE_LENGTH = 300;
export const MAX_STAFF_TEXT_LENGTH = 20_000;
export const MAX_ID_LENGTH = 100;

export const MAX_ATTACHMENT_BYTES = 10 * MB;
export const MAX_BOOKLET_BYTES = 200 * MB;
export const MAX_HTML_BOOKLET_BYTES = 20 * MB;
export const SPARE_SPACE_BYTES = 20 * MB;

export const MIN_GRADE = 1;
export const MAX_GRADE = 6;

export const QUESTIONS_PER_DAY = 30;
export const MAX_NOTES_PER_COURSE = 2_000;
export const MAX_NOTE_REVISIONS = 100;

export const ACCESS_TOKEN_SECONDS = 15 * 60;
export const REFRESH_TOKEN_DAYS = 90;
export const WEB_LINK_SECONDS = 60;
