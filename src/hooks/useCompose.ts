import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { bestEffort } from '@/lib/async';
import { type ComposeParams, routes } from '@/lib/routes';
import {
  type DraftProblems,
  EMPTY_DRAFT,
  hasContent,
  type MailDraft,
  problemsOf,
} from '@/store/mail-draft';
import { COUNTERPARTS } from '@fernleaf/contract';

import { useBusy } from './useBusy';
import { useStudentScope } from './useStudentScope';
import { useStoring } from './useToast';

const DRAFT_KEY = 'compose';

export interface Compose {
  draft: MailDraft;
  /** Null until the student has tried to send. */
  problems: DraftProblems | null;
  isSending: boolean;
  /** Set while an earlier draft stands where a link wanted to fill in a new one. */
  replaceWithPreset: (() => void) | null;
  change(change: Partial<MailDraft>): void;
  send(): void;
}

export function useCompose({ to, courseId, question }: ComposeParams): Compose {
  const { t } = useTranslation();
  const { device, mailDrafts, outbox } = useStudentScope();
  const storing = useStoring();
  const [isSending, whileSending] = useBusy();

  const preset: MailDraft = {
    ...EMPTY_DRAFT,
    ...(to && COUNTERPARTS.includes(to) && { counterpart: to }),
    ...(courseId && { courseId }),
    ...(question && { subject: t('assistant.tutorSubject'), body: question }),
  };
  const [draft, setDraft] = useState(() => mailDrafts.get(DRAFT_KEY) ?? preset);
  const [isPresetWaiting, setPresetWaiting] = useState(() => to !== undefined && draft !== preset);
  const [hasTried, setTried] = useState(false);

  useEffect(() => {
    bestEffort(mailDrafts.update(DRAFT_KEY, () => (hasContent(draft) ? draft : undefined)));
  }, [mailDrafts, draft]);

  function replaceWithPreset(): void {
    setDraft(preset);
    setPresetWaiting(false);
  }

  async function send(): Promise<void> {
    setTried(true);
    if (Object.values(problemsOf(draft)).some(Boolean)) return;
    const { counterpart, subject, body, attachment } = draft;
    const thread = {
      id: device.system.randomId(),
      counterpart,
      courseId: draft.courseId,
      subject: subject.trim(),
    };
    if (
      !(await storing(
        outbox.send({ thread, isThreadOnServer: false, body: body.trim(), attachment })
      ))
    )
      return;
    bestEffort(mailDrafts.remove(DRAFT_KEY));
    router.replace(routes.thread(thread.id));
  }

  return {
    draft,
    problems: hasTried ? problemsOf(draft) : null,
    isSending,
    replaceWithPreset: isPresetWaiting ? replaceWithPreset : null,
    change: change => setDraft(current => ({ ...current, ...change })),
    send: () => whileSending(send),
  };
}
