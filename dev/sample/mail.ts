import type { StaffThreadInput } from '@fernleaf/contract';

export const SAMPLE_MAIL: (StaffThreadInput & { messages: string[] })[] = [
  {
    studentId: 'mara',
    counterpart: 'study_support',
    courseId: 'economics',
    subject: 'Your pause is confirmed',
    messages: [
      'Dear Mara,\n\nHealth Economics is paused, as you asked. Reply here whenever you would like to take it up again.',
    ],
  },
  {
    studentId: 'mara',
    counterpart: 'tutor',
    courseId: 'anatomy',
    subject: 'Your case study has arrived',
    messages: [
      'Thank you for the case study, Mara. I will grade it by the end of next week.',
      'One tip for the exam: read the section on gas exchange again. It comes up every time.',
    ],
  },
];
