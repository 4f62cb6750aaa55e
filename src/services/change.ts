import type { Resource } from './resource';

/** A small write that is safe to repeat, and so can wait on the phone for a connection. */
export interface Change<Body extends object = object> {
  /** A change replaces a waiting one with the same key. */
  key: string;
  method: 'POST' | 'PUT';
  path: string;
  body: Body;
  /** Read again before the change leaves the list, so that screens never fall back to before it. */
  affects: Resource<unknown>[];
}
