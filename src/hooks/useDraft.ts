import { useState } from 'react';

import { bestEffort } from '@/lib/async';

import { useStudentScope } from './useStudentScope';

/** Like `useState`, for typed text that must still be there after the app has been killed. */
export function useDraft(key: string, original = ''): [string, (text: string) => void] {
  const { textDrafts } = useStudentScope();
  const [text, setText] = useState(() => textDrafts.get(key) ?? original);

  function change(next: string): void {
    setText(next);
    bestEffort(next === original ? textDrafts.remove(key) : textDrafts.put(key, next));
  }
  return [text, change];
}
