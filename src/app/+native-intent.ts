import { APP_REDIRECT_URI } from '@fernleaf/contract';

/** On Android the sign-in's redirect reaches the router too, which has no screen for it. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return path.startsWith(APP_REDIRECT_URI) ? null : path;
}
