export * from './limits';
export * from './names';
export * from './rules/attachments';
export * from './rules/clock';
export * from './rules/enrolments';
export * from './rules/grades';
export * from './rules/places';
export * from './rules/text';
export * from './rules/turns';

// Types only, so that zod stays out of the phone's bundle. The server imports `/schemas`.
export type * from './schemas';
