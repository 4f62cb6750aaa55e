import type {
  BookletViewHandle,
  BookletViewProps,
  ContentsEntry,
  PageStyle,
  Whereabouts,
} from '@/device/booklet-views';
import type { Place } from '@fernleaf/contract';

import type { BookletListener } from './booklet-listener';

const CHUNK_BYTES = 256 * 1024;
const ARGUMENTS_PER_CALL = 8 * 1024;

/** What the app tells the scripts in `page/`. */
type Command =
  | { type: 'open'; place: Place | null; style: PageStyle }
  | { type: 'goTo'; place: Place }
  | { type: 'restyle'; style: PageStyle }
  | { type: 'bytes'; base64: string };

/** What those scripts tell the app. */
type Report =
  | { type: 'ready' }
  | { type: 'read'; offset: number }
  | { type: 'opened'; contents: ContentsEntry[] }
  | { type: 'moved'; whereabouts: Whereabouts }
  | { type: 'link'; url: string }
  | { type: 'failed' };

export interface PageHost {
  postMessage(message: string): void;
  /** A part of the booklet's file: shorter at the file's end, and empty beyond it. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
}

export interface PageSession extends BookletViewHandle {
  receive(message: string): void;
  restyle(style: PageStyle): void;
  /** The page's process has ended. True if a new page is worth loading. */
  recover(): boolean;
}

function toBase64(bytes: Uint8Array): string {
  let binary = '';
  for (let start = 0; start < bytes.length; start += ARGUMENTS_PER_CALL) {
    binary += String.fromCharCode(...bytes.subarray(start, start + ARGUMENTS_PER_CALL));
  }
  return btoa(binary);
}

/** The app's side of an HTML or EPUB page. It outlives the page, so a new one can carry on. */
export function createPageSession(
  start: Pick<BookletViewProps, 'initialPlace' | 'pageStyle'>,
  host: PageHost,
  listener: BookletListener
): PageSession {
  let place = start.initialPlace;
  let style = start.pageStyle;
  let isListening = false;
  let isRecovering = false;
  let hasOpened = false;

  function send(command: Command): void {
    if (isListening) host.postMessage(JSON.stringify(command));
  }

  return {
    receive(message) {
      const report: Report = JSON.parse(message);
      switch (report.type) {
        case 'ready':
          isListening = true;
          send({ type: 'open', place, style });
          break;
        case 'read':
          host.readBytes(report.offset, CHUNK_BYTES).then(
            bytes => send({ type: 'bytes', base64: toBase64(bytes) }),
            () => listener.onFail('broken')
          );
          break;
        case 'opened':
          if (!hasOpened) listener.onOpen({ contents: report.contents, pageCount: null });
          hasOpened = true;
          isRecovering = false;
          break;
        case 'moved':
          place = report.whereabouts.place;
          listener.onMove(report.whereabouts);
          break;
        case 'link':
          listener.onLink(report.url);
          break;
        case 'failed':
          listener.onFail('broken');
      }
    },

    goTo(next) {
      place = next;
      send({ type: 'goTo', place });
    },

    restyle(next) {
      style = next;
      send({ type: 'restyle', style });
    },

    recover() {
      isListening = false;
      if (isRecovering) return false;
      isRecovering = true;
      return true;
    },
  };
}
