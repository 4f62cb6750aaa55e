import type { AssessmentInput, EnrolmentStatus } from '@fernleaf/contract';

export interface SampleCourse {
  id: string;
  title: string;
  tutor: string;
  language: string;
  startedDaysAgo: number;
  status: EnrolmentStatus;
  /** Each booklet is the name of a file in `booklets/`. */
  modules: { title: string; booklets: string[] }[];
  assessments: (Partial<AssessmentInput> & { submittedDaysAgo?: number })[];
}

export const SAMPLE_COURSES: SampleCourse[] = [
  {
    id: 'anatomy',
    title: 'Anatomy and Physiology',
    tutor: 'Dr Helen Marsh',
    language: 'en',
    startedDaysAgo: 130,
    status: 'active',
    modules: [
      { title: 'Circulation and breathing', booklets: ['heart', 'lungs'] },
      { title: 'Keeping the balance', booklets: ['kidneys'] },
    ],
    assessments: [
      { title: 'Cells and tissues', status: 'graded', grade: 2.3, submittedDaysAgo: 96 },
      {
        title: 'Quiz: the skeleton',
        status: 'graded',
        points: 42,
        maxPoints: 50,
        submittedDaysAgo: 61,
      },
      {
        title: 'The cardiac cycle',
        status: 'graded',
        grade: 1.7,
        submittedDaysAgo: 9,
        comment:
          'A clear account of the valves. Next time, tie each heart sound to its pressure change.',
      },
      { title: 'Case study: breathlessness', status: 'submitted', submittedDaysAgo: 2 },
      { title: 'Final exam', status: 'open' },
    ],
  },
  {
    id: 'research',
    title: 'Research Methods for Health Care',
    tutor: 'Prof. Samuel Adeyemi',
    language: 'en',
    startedDaysAgo: 70,
    status: 'active',
    modules: [{ title: 'From question to evidence', booklets: ['study-designs'] }],
    assessments: [
      {
        title: 'Framing a question',
        status: 'graded',
        grade: 2.0,
        submittedDaysAgo: 25,
        comment: 'Well focused. Say how the outcome is measured.',
      },
      { title: 'Appraising a trial', status: 'open' },
      { title: 'Research proposal', status: 'open' },
    ],
  },
  {
    id: 'ethik',
    title: 'Ethik und Gesprächsführung in der Pflege',
    tutor: 'Dr. Katrin Vogel',
    language: 'de',
    startedDaysAgo: 160,
    status: 'active',
    modules: [{ title: 'Grundlagen der Pflegeethik', booklets: ['pflegeethik'] }],
    assessments: [
      { title: 'Einsendeaufgabe 1', status: 'graded', grade: 2.7, submittedDaysAgo: 120 },
      { title: 'Einsendeaufgabe 2', status: 'graded', grade: 2.0, submittedDaysAgo: 75 },
      {
        title: 'Fallbesprechung',
        status: 'graded',
        grade: 1.3,
        submittedDaysAgo: 16,
        comment: 'Sehr sorgfältig abgewogen.',
      },
      { title: 'Mündliche Prüfung', status: 'open' },
    ],
  },
  {
    id: 'economics',
    title: 'Health Economics',
    tutor: 'Dr Priya Raman',
    language: 'en',
    startedDaysAgo: 220,
    status: 'paused',
    modules: [{ title: 'Choices under scarcity', booklets: ['costs'] }],
    assessments: [
      { title: 'Opportunity cost', status: 'graded', grade: 3.0, submittedDaysAgo: 180 },
      { title: 'Comparing two treatments', status: 'open' },
      { title: 'Paying for hospitals', status: 'open' },
      { title: 'Final exam', status: 'open' },
    ],
  },
];
