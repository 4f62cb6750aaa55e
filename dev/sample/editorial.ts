import type { FaqInput, NewsInput } from '@fernleaf/contract';

export const SAMPLE_NEWS: (Omit<NewsInput, 'publishedAt'> & { daysAgo: number })[] = [
  {
    daysAgo: 1,
    title: 'Five ways to use twenty minutes',
    teaserText: 'A commute or a break is long enough, if you decide beforehand what it is for.',
    bodyMarkdown: `Short sessions work best when each has **one** job.

## Pick one

1. Read a single section, then say its point aloud.
2. Close the booklet and write down all that you recall.
3. Turn yesterday's notes into three questions.
4. Answer last week's questions without looking.
5. Send your tutor the one thing that you did not understand.

> Recalling is harder than rereading, and that is why it works.

Download the course on Wi-Fi the evening before, so that a tunnel cannot stop you.`,
  },
  {
    daysAgo: 6,
    title: 'Book your exam in the web campus',
    teaserText: 'Online exams can now be booked, moved and cancelled up to three days ahead.',
    bodyMarkdown: `Open **Web campus** from Home and choose *Exam dates*. You need not log in again.

- Slots open eight weeks ahead.
- Moving an exam is free.
- Evening slots are kept for shift workers until two weeks before.

Questions go to [the exam office](mailto:exams@example.org).`,
  },
  {
    daysAgo: 15,
    title: 'The writing centre now opens late',
    teaserText: 'Have a draft read on Tuesdays and Thursdays until nine in the evening.',
    bodyMarkdown: `Send up to five pages to study support and name two times that suit you. An adviser will call you for half an hour.

The [guide to citing sources](https://example.org/citing) answers the most common questions.`,
  },
];

export const SAMPLE_FAQ: Omit<FaqInput, 'order'>[] = [
  {
    category: 'Studying',
    question: 'Can I pause a course?',
    answer:
      'Yes, for up to six months. Write to study support. While a course is paused its booklets are hidden, and your grades stay visible.',
  },
  {
    category: 'Studying',
    question: 'How many hours a week should I plan?',
    answer: 'Most students spend six to eight hours a week on each course.',
  },
  {
    category: 'Studying',
    question: 'Where do I send my résumé for credit transfer?',
    answer:
      'Attach it as a PDF to a mail to study support, and name the courses that you would like credited.',
  },
  {
    category: 'Exams and grades',
    question: 'How long does grading take?',
    answer:
      'Tutors grade within ten working days. The grade appears in the app the moment it is released.',
  },
  {
    category: 'Exams and grades',
    question: 'Can I repeat an exam?',
    answer: 'Each exam can be repeated twice. Book the new date in the web campus.',
  },
  {
    category: 'The app',
    question: 'Which booklet format should I choose?',
    answer:
      'EPUB and HTML fit the text to your screen and work with a screen reader. PDF keeps the printed pages, which helps when you cite them.',
  },
  {
    category: 'The app',
    question: 'What works without a connection?',
    answer:
      'Downloaded booklets, search and notes, and the grades, mail and news that were last loaded. Mail that you write is sent when you are back online.',
  },
  {
    category: 'The app',
    question: 'I forgot my password. What now?',
    answer:
      "Reset it on the university's sign-in page. The app never sees or stores your password.",
  },
];
