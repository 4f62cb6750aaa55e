import type { AssistantMessage, Source } from '../schemas';

export interface Turn {
  id: string;
  text: string;
  answer: string;
  sources: Source[];
}

/** A question with its answer, as the two messages that the chat shows. */
export function messagesOfTurn(
  { id, text, answer, sources }: Turn,
  courseId: string,
  createdAt: string
): AssistantMessage[] {
  return [
    { id, courseId, role: 'user', text, sources: [], createdAt },
    { id: `${id}-answer`, courseId, role: 'assistant', text: answer, sources, createdAt },
  ];
}
