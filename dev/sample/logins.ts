export const SAMPLE_STUDENTS = [
  {
    id: 'mara',
    authId: 'mara',
    displayName: 'Mara Lindqvist',
    studentNumber: '2026-0417',
    hint: 'Well into four courses: one in German, one paused.',
  },
  {
    id: 'jonas',
    authId: 'jonas',
    displayName: 'Jonas Okafor',
    studentNumber: '2027-0032',
    hint: 'New, with no enrolments yet.',
  },
];

export const TEST_LOGINS = [
  ...SAMPLE_STUDENTS,
  { authId: 'visitor', displayName: 'A visitor', hint: 'Has an account, but is not a student.' },
];
