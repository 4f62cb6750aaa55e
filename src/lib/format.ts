import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { parseISO } from 'date-fns/parseISO';

import { type AppLanguage, MB, toHundredths } from '@fernleaf/contract';

export interface Formats {
  /** Takes a timestamp, or a calendar day, which then stays that day in every time zone. */
  date(iso: string): string;
  /** The time alone for today, and otherwise the date with it. */
  moment(iso: string, now?: Date): string;
  grade(grade: number): string;
  size(bytes: number): string;
}

function createFormats(locale: typeof de, decimalMark: string): Formats {
  const decimal = (value: number, places: number): string =>
    value.toFixed(places).replace('.', decimalMark);
  return {
    date: iso => format(parseISO(iso), 'PP', { locale }),
    moment: (iso, now = new Date()) => format(iso, isSameDay(iso, now) ? 'p' : 'PP, p', { locale }),
    grade: grade => decimal(grade, toHundredths(grade) % 10 === 0 ? 1 : 2),
    size(bytes) {
      if (bytes < MB) return `${Math.ceil(bytes / 1_024)} KB`;
      if (bytes < 1_024 * MB) return `${decimal(bytes / MB, 1)} MB`;
      return `${decimal(bytes / MB / 1_024, 1)} GB`;
    },
  };
}

export const FORMATS: Record<AppLanguage, Formats> = {
  en: createFormats(enGB, '.'),
  de: createFormats(de, ','),
};
