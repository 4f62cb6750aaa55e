import type { Unsubscribe } from '@/lib/emitter';

export interface System {
  randomId(): string;
  /** The student's languages, such as `de`, the most preferred first. */
  languages(): string[];
  timeZone(): string;
  isScreenReaderOn(): Promise<boolean>;
  /** Tells when the app comes to the front (true) and when it goes to the background (false). */
  onForegroundChange(listener: (inForeground: boolean) => void): Unsubscribe;
  openUrl(url: string): Promise<void>;
  openSettings(): Promise<void>;
  shareText(text: string): Promise<void>;
  /** A short tap of the haptic engine. */
  buzz(): void;
}
