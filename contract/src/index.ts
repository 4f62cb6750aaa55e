export * from './limits';
export * from './names';
export * from './rules/enrolments';
export * from './rules/grades';
export * from './rules/places';
export * from './rules/text';

// Types only, so that zod stays out of the phone's bundle. The server imports `/schemas`.
export type * from './schemas';
