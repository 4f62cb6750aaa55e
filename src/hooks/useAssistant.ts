import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { uniqueById } from '@/lib/collections';
import { type Failure, failureOf, isRefusal } from '@/services/api-error';
import { askAssistant, historyOf } from '@/services/assistant.service';
import { modulesOf } from '@/services/courses.service';
import { type AssistantHistory, messagesOfTurn } from '@fernleaf/contract';

import { useBusy } from './useBusy';
import { useTextDraft } from './useDraft';
import { type PagedReading, usePagedResource } from './usePagedResource';
import { useStudentScope } from './useStudentScope';

export interface Assistant {
  history: PagedReading<AssistantHistory>;
  /** Stays until it has been answered, so that no failure loses it. */
  text: string;
  setText(text: string): void;
  isAsking: boolean;
  problem: Failure | 'limit' | null;
  ask(): void;
}

export function useAssistant(courseId: string): Assistant {
  const { t } = useTranslation();
  const { api, cache, drafts, timing } = useStudentScope();
  const resource = historyOf(courseId);
  const history = usePagedResource(resource, 'oldest-first');
  const [question, setText] = useTextDraft(drafts.questions, courseId);
  const [isAsking, whileAsking] = useBusy();
  const [failed, setFailed] = useState<{ id: string; problem: Failure | 'limit' } | null>(null);

  async function ask(): Promise<void> {
    setFailed(null);
    try {
      const { remainingToday, ...answer } = await askAssistant(
        api,
        courseId,
        question,
        timing.assistantTimeout
      );
      const before = cache.get(resource) ?? { items: [], nextCursor: null };
      const turn = messagesOfTurn({ ...question, ...answer }, courseId, new Date().toISOString());
      cache.put(resource, {
        ...before,
        remainingToday,
        items: uniqueById([...before.items, ...turn]),
      });
      setText('');
      // A source may be a booklet that was published since the course was opened.
      void cache.refresh(modulesOf(courseId));
      AccessibilityInfo.announceForAccessibility(
        answer.sources.length > 0 ? answer.answer : t('assistant.noAnswer')
      );
    } catch (error) {
      setFailed({ id: question.id, problem: isRefusal(error, 429) ? 'limit' : failureOf(error) });
    }
  }

  const atLimit = history.data?.remainingToday === 0 ? 'limit' : null;
  const problem = failed?.id === question.id ? failed.problem : atLimit;
  return { history, text: question.text, setText, isAsking, problem, ask: () => whileAsking(ask) };
}
