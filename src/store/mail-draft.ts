import {
  type Counterpart,
  findTextProblem,
  MAX_BODY_LENGTH,
  MAX_SUBJECT_LENGTH,
  type TextProblem,
} from '@fernleaf/contract';

import type { LocalAttachment } from './attachments.store';

export interface MailDraft {
  /** Of both the thread and its first message. It changes with every edit. */
  id: string;
  counterpart: Counterpart;
  courseId: string | null;
  subject: string;
  body: string;
  attachment: LocalAttachment | null;
}

export const EMPTY_DRAFT: Omit<MailDraft, 'id'> = {
  counterpart: 'study_support',
  courseId: null,
  subject: '',
  body: '',
  attachment: null,
};

export interface DraftProblems {
  needsCourse: boolean;
  subject: TextProblem | null;
  body: TextProblem | null;
}

export function problemsOf({ counterpart, courseId, subject, body }: MailDraft): DraftProblems {
  return {
    needsCourse: counterpart === 'tutor' && !courseId,
    subject: findTextProblem(subject, MAX_SUBJECT_LENGTH),
    body: findTextProblem(body, MAX_BODY_LENGTH),
  };
}

export function hasContent({ subject, body, attachment }: MailDraft): boolean {
  return Boolean(subject.trim() || body.trim() || attachment);
}
