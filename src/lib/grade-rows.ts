import { type Assessment, averageGrade, type Course, progressPercent } from '@fernleaf/contract';

import { groupedBy } from './collections';

export interface GradeSummary {
  average: number | null;
  graded: number;
  total: number;
  percent: number;
}

export type GradeRow =
  | { kind: 'course'; id: string; title: string; summary: GradeSummary }
  | { kind: 'assessment'; id: string; assessment: Assessment };

export function summaryOf(assessments: Assessment[]): GradeSummary {
  const graded = assessments.filter(({ status }) => status === 'graded').length;
  const total = assessments.length;
  return {
    average: averageGrade(assessments.map(({ grade }) => grade)),
    graded,
    total,
    percent: progressPercent(graded, total),
  };
}

/** The graded ones, the most recently graded first. */
export function latestGraded(assessments: Assessment[]): Assessment[] {
  const time = ({ gradedAt }: Assessment): number => (gradedAt ? Date.parse(gradedAt) : 0);
  return assessments.filter(({ status }) => status === 'graded').sort((a, b) => time(b) - time(a));
}

/** Changes whenever the student has a new result to see. */
export function resultKeyOf({ id, grade, points }: Assessment): string {
  return `${id} ${grade} ${points}`;
}

/** The course of `openedId` comes first, so that a long list need not scroll far to show it. */
export function gradeRowsOf(
  assessments: Assessment[],
  courses: Course[],
  openedId?: string
): GradeRow[] {
  const groups = groupedBy(assessments, ({ courseId }) => courseId);
  const titles = new Map(courses.map(({ id, title }) => [id, title]));
  const opened = assessments.filter(({ id }) => id === openedId).map(({ courseId }) => courseId);

  return [...new Set([...opened, ...titles.keys(), ...groups.keys()])].flatMap((id): GradeRow[] => {
    const group = groups.get(id);
    if (!group) return [];
    return [
      { kind: 'course', id, title: titles.get(id) ?? '', summary: summaryOf(group) },
      ...group.map(assessment => ({ kind: 'assessment' as const, id: assessment.id, assessment })),
    ];
  });
}
