import {
  type Assessment,
  averageGrade,
  MAX_GRADE,
  MIN_GRADE,
  toHundredths,
} from '@fernleaf/contract';

import { sumOf } from './collections';

export type Outlook =
  | { kind: 'finished' }
  | { kind: 'within-reach'; remaining: number; needed: number }
  | { kind: 'out-of-reach'; lowest: number; highest: number };

/** Takes a decimal comma as well as a point. Null unless it is a grade on the scale. */
export function parseTarget(text: string): number | null {
  if (!/^\d([.,]\d{0,2})?$/.test(text.trim())) return null;
  const grade = Number(text.replace(',', '.'));
  return grade >= MIN_GRADE && grade <= MAX_GRADE ? grade : null;
}

export function outlookFor(
  target: number,
  assessments: Pick<Assessment, 'status' | 'grade'>[]
): Outlook {
  const remaining = assessments.filter(({ status }) => status !== 'graded').length;
  if (remaining === 0) return { kind: 'finished' };

  const grades = assessments.flatMap(({ grade }) => grade ?? []);
  const missing = toHundredths(target) * (grades.length + remaining) - sumOf(grades, toHundredths);
  const needed = missing / remaining / 100;
  if (needed >= MIN_GRADE && needed <= MAX_GRADE)
    return { kind: 'within-reach', remaining, needed };

  const finalWith = (rest: number): number =>
    averageGrade([...grades, ...Array<number>(remaining).fill(rest)]) ?? rest;
  return { kind: 'out-of-reach', lowest: finalWith(MIN_GRADE), highest: finalWith(MAX_GRADE) };
}
