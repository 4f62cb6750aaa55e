import { randomUUID } from 'node:crypto';

import type { Answer, Question } from '@fernleaf/contract';

import type { Context } from '../context';

import type { CourseIndexes } from './course-indexes';
import { type Chat, listRecentTurns, recordTurn, replaceAnswer } from './questions';

const TURNS_FOR_THE_MODEL = 3;

function noAnswerIn(language: string): string {
  return /^de/i.test(language)
    ? 'Dazu steht nichts im Kursmaterial. Deine Lehrkraft hilft dir weiter.'
    : 'The course material has no answer to this. Your tutor can help.';
}

/** The quotation is stored first, so the limit is settled, and an answer safe, before the model runs. */
export async function answerQuestion(
  { db, languageModel, log }: Context,
  indexOf: CourseIndexes,
  chat: Chat,
  { id = randomUUID(), text }: Question
): Promise<Answer> {
  const { language } = await db
    .selectFrom('courses')
    .select('language')
    .where('id', '=', chat.courseId)
    .executeTakeFirstOrThrow();
  const index = await indexOf(chat.courseId, language);
  const finding = index.answer(text);

  const { reply, isNew } = await recordTurn(db, chat, {
    id,
    text,
    answer: finding?.quotation ?? noAnswerIn(language),
    sources: finding?.sources ?? [],
  });
  if (!isNew || !finding || !languageModel) return reply;

  try {
    const history = await listRecentTurns(db, chat, id, TURNS_FOR_THE_MODEL);
    const answer = await languageModel.write({
      passages: finding.passages,
      question: text,
      history,
    });
    await replaceAnswer(db, chat, id, answer);
    return { ...reply, answer };
  } catch (err) {
    log.warn({ err }, 'The language model failed; answering with the quotation');
    return reply;
  }
}
