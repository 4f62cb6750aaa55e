/** Something that the cached read can fetch and keep. */
export interface Resource<T> {
  path: string;
  /** Among the first to be dropped when the phone's storage runs short. */
  expendable?: boolean;
  /** Never set: it only carries the type. */
  data?: T;
}

/** A template for paths that keeps each id within its segment. */
export function path(parts: TemplateStringsArray, ...ids: string[]): string {
  return String.raw(parts, ...ids.map(encodeURIComponent));
}

export function olderPageOf<T>(first: Resource<T>, cursor: string): Resource<T> {
  const separator = first.path.includes('?') ? '&' : '?';
  return { path: first.path + separator + path`cursor=${cursor}`, expendable: true };
}
