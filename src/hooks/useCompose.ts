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
import { useStoring } from './useStoring';
import { useStudentScope } from './useStudentScope';

const DRAFT_KEY = 'compose';

export interface Compose {
  draft: MailDraft;
  /** Null until the student has tried to send. */
  problems: DraftProblems | null;
  isBusy: boolean;
  /** Keeps Send from going off while, say, the attachment is still being copied. */
  whileBusy(task: () => Promise<unknown>): Promise<void>;
  /** Set while an earlier draft stands where a link wanted to fill in a new one. */
  replaceWithPreset: (() => void) | null;
  change(change: Partial<MailDraft>): void;
  send(): void;
}

export function useCompose({ to, courseId, question }: ComposeParams): Compose {
  const { t } = useTranslation();
  const { device, drafts, outbox } = useStudentScope();
  const storing = useStoring();
  const [isBusy, whileBusy] = useBusy();

  const [presetId] = useState(device.system.randomId);
  const preset: MailDraft = {
    ...EMPTY_DRAFT,
    id: presetId,
    ...(to && COUNTERPARTS.includes(to) && { counterpart: to }),
    ...(courseId && { courseId }),
    ...(question && { subject: t('assistant.tutorSubject'), body: question }),
  };
  const [draft, setDraft] = useState(() => drafts.mail.get(DRAFT_KEY) ?? preset);
  const [isPresetWaiting, setPresetWaiting] = useState(() => to !== undefined && draft !== preset);
  const [hasTried, setTried] = useState(false);

  useEffect(() => {
    bestEffort(drafts.mail.update(DRAFT_KEY, () => (hasContent(draft) ? draft : undefined)));
  }, [drafts, draft]);

  function replaceWithPreset(): void {
    setDraft(preset);
    setPresetWaiting(false);
  }

  async function send(): Promise<void> {
    setTried(true);
    if (Object.values(problemsOf(draft)).some(Boolean)) return;
    const { id, counterpart, subject, body, attachment } = draft;
    const thread = {
      id,
      counterpart,
      courseId: draft.courseId,
      subject: subject.trim(),
    };
    const letter = { id, thread, isThreadOnServer: false, body: body.trim(), attachment };
    if (!(await storing(outbox.send(letter)))) return;
    bestEffort(drafts.mail.remove(DRAFT_KEY));
    router.replace(routes.thread(thread.id));
  }

  return {
    draft,
    problems: hasTried ? problemsOf(draft) : null,
    isBusy,
    whileBusy,
    replaceWithPreset: isPresetWaiting ? replaceWithPreset : null,
    change: change =>
      setDraft(current => ({ ...current, ...change, id: device.system.randomId() })),
    send: () => whileBusy(send),
  };
}
