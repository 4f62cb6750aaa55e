import type { Answer, AssistantHistory, Question } from '@fernleaf/contract';

import type { Api } from './http';
import { path, type Resource } from './resource';

export function historyOf(courseId: string): Resource<AssistantHistory> {
  return { path: path`/courses/${courseId}/assistant`, expendable: true };
}

export async function askAssistant(
  api: Api,
  courseId: string,
  question: Question,
  timeout: number
): Promise<Answer> {
  return (
    await api<Answer>({ method: 'POST', path: historyOf(courseId).path, body: question, timeout })
  ).data;
}
