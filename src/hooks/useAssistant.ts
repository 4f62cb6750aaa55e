import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { uniqueById } from '@/lib/collections';
import { type Failure, failureOf, isRefusal } from '@/services/api-error';
import { askAssistant, historyOf } from '@/services/assistant.service';
import { type AssistantHistory, messagesOfTurn, type Question } from '@fernleaf/contract';

import { useBusy } from './useBusy';
import { useDraft } from './useDraft';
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
  const { api, cache, device, timing } = useStudentScope();
  const resource = historyOf(courseId);
  const history = usePagedResource(resource, 'oldest-first');
  const [text, setText] = useDraft(`question/${courseId}`);
  const [isAsking, whileAsking] = useBusy();
  const [failed, setFailed] = useState<{
    question: Required<Question>;
    problem: Failure | 'limit';
  } | null>(null);

  async function ask(): Promise<void> {
    // Sent again under its first id, a question is not counted twice.
    const question =
      failed?.question.text === text ? failed.question : { id: device.system.randomId(), text };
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
      AccessibilityInfo.announceForAccessibility(answer.answer);
    } catch (error) {
      setFailed({ question, problem: isRefusal(error, 429) ? 'limit' : failureOf(error) });
    }
  }

  const problem = failed?.problem ?? (history.data?.remainingToday === 0 ? 'limit' : null);
  return { history, text, setText, isAsking, problem, ask: () => whileAsking(ask) };
}
