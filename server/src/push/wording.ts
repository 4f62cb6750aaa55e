import type { AppLanguage, Counterpart, PushTarget } from '@fernleaf/contract';

import type { Database } from '../database/connection';
import { NOW } from '../database/expressions';

const WORDS: Record<AppLanguage, Record<PushTarget['kind'] | Counterpart, string>> = {
  en: {
    grade: 'New grade',
    mail: 'New campus mail',
    news: 'Campus news',
    study_support: 'Study support',
    tech_support: 'Technical support',
    tutor: 'Your tutor',
  },
  de: {
    grade: 'Neue Bewertung',
    mail: 'Neue Campus-Mail',
    news: 'Neues vom Campus',
    study_support: 'Studienbetreuung',
    tech_support: 'Technischer Support',
    tutor: 'Deine Lehrkraft',
  },
};

export type Wording = (language: AppLanguage) => { title: string; message: string };

interface Subject {
  title: string | null;
  counterpart?: Counterpart;
}

function findSubject(db: Database, { kind, id }: PushTarget): Promise<Subject | undefined> {
  switch (kind) {
    case 'grade':
      return db
        .selectFrom('assessments')
        .innerJoin('courses', 'courses.id', 'courseId')
        .select('courses.title')
        .where('assessments.id', '=', id)
        .where('status', '=', 'graded')
        .executeTakeFirst();
    case 'mail':
      return db
        .selectFrom('threads')
        .leftJoin('courses', 'courses.id', 'courseId')
        .select(['title', 'counterpart'])
        .where('threads.id', '=', id)
        .executeTakeFirst();
    case 'news':
      return db
        .selectFrom('news')
        .select('title')
        .where('id', '=', id)
        .where('publishedAt', '<=', NOW)
        .executeTakeFirst();
  }
}

/**
 * Names the kind of news and its course, never a grade or a mail's text: anyone can read a locked
 * screen. Null when the target has been withdrawn in the meantime.
 */
export async function findWording(db: Database, target: PushTarget): Promise<Wording | null> {
  const subject = await findSubject(db, target);
  if (!subject) return null;
  return language => {
    const words = WORDS[language];
    const sender = subject.counterpart && words[subject.counterpart];
    return {
      title: words[target.kind],
      message: [sender, subject.title].filter(Boolean).join(' · '),
    };
  };
}
