import { isUtf8 } from 'node:buffer';

import sniffEncoding from 'html-encoding-sniffer';
import iconv from 'iconv-lite';

/** Valid UTF-8 is read as such: editors save it with no declaration or under an outdated one. */
export function decodeMarkup(bytes: Buffer): string {
  return iconv.decode(bytes, isUtf8(bytes) ? 'utf8' : sniffEncoding(bytes));
}
