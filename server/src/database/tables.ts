import type {
  Assessment,
  BookletFormat,
  CourseInput,
  EnrolmentStatus,
  FaqEntry,
  FileRef,
  ModuleInput,
  NewsItem,
  Note,
  Passage,
  PushRegistration,
  QuietHours,
  ReadingPosition,
  Source,
  StaffThreadInput,
  StudentInput,
  TextStatus,
  TutorInput,
} from '@fernleaf/contract';
import type { Generated, JSONColumnType } from 'kysely';

interface Credential {
  hash: string;
  signInId: string;
  expiresAt: string;
}

export interface Tables {
  students: StudentInput & {
    id: string;
    notifyMail: Generated<boolean>;
    notifyGrades: Generated<boolean>;
    notifyNews: Generated<boolean>;
    quietHours: QuietHours | null;
    /** The sum over the student's threads, kept by a trigger. */
    unreadMail: Generated<number>;
    /** Tells a server that missed live events whom to catch up. */
    lastEventAt: string | null;
    createdAt: Generated<string>;
  };
  signIns: {
    id: Generated<string>;
    studentId: string;
    /** The generation of the newest refresh token that has been presented. */
    usedGeneration: Generated<number>;
    expiresAt: string;
  };
  refreshTokens: Credential & { generation: number };
  accessTokens: Credential & { studentId: string };
  tickets: Credential & { studentId: string };
  pushTokens: PushRegistration & { signInId: string; registeredAt: string };

  tutors: TutorInput & { id: string };
  courses: CourseInput & { id: string };
  enrolments: { studentId: string; courseId: string; status: EnrolmentStatus };
  modules: ModuleInput & { id: string };
  files: FileRef & {
    /** A student's id, or null for the back office. */
    uploaderId: string | null;
    /** From then on it is cleared away once nothing refers to it. */
    keepUntil: string;
  };
  booklets: {
    id: string;
    /** Null once deleted. The row stays, so that its version goes on if it is published again. */
    moduleId: string | null;
    title: string;
    version: number;
    /** The formats with their hashes. The version rises when this changes. */
    fingerprint: string;
  };
  bookletFiles: { bookletId: string; format: BookletFormat; objectKey: string };
  /** Text is pending for as long as its file's hash has no row. */
  bookletTexts: { sha256: string; status: TextStatus; passages: JSONColumnType<Passage[]> };
  assessments: Assessment;

  threads: StaffThreadInput & {
    id: string;
    messageCount: Generated<number>;
    staffCount: Generated<number>;
    unreadForStudent: Generated<number>;
    awaitingReply: Generated<boolean>;
    lastMessageId: Generated<string>;
    lastMessageAt: Generated<string>;
    preview: Generated<string>;
  };
  messages: {
    threadId: string;
    id: string;
    position: number;
    /** The staff messages in the thread up to and including this one. */
    staffCount: number;
    fromStudent: boolean;
    body: string;
    attachment: string | null;
    sentAt: string;
  };

  news: NewsItem & { announcedAt: string | null };
  faq: FaqEntry;

  questions: {
    studentId: string;
    courseId: string;
    id: string;
    position: Generated<number>;
    /** The calendar day on campus, for the daily limit. */
    day: string;
    text: string;
    answer: string;
    sources: JSONColumnType<Source[]>;
    createdAt: Generated<string>;
  };
  positions: ReadingPosition & { studentId: string; format: BookletFormat };
  notes: Note & { studentId: string; pastRevisions: Generated<string[]> };
}
