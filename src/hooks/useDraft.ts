import { useState } from 'react';

import { bestEffort } from '@/lib/async';
import type { TextDraft } from '@/store/drafts.store';
import type { Records } from '@/store/records.store';

import { useRuntime } from './useRuntime';

/** Like `useState`, for typed text that must still be there after the app has been killed. */
export function useDraft<Draft extends { text: string }>(
  drafts: Records<Draft>,
  key: string,
  fresh: NoInfer<Draft>
): [Draft, (draft: Draft) => void] {
  const [draft, setDraft] = useState(() => drafts.get(key) ?? fresh);

  function change(next: Draft): void {
    setDraft(next);
    bestEffort(next.text.trim() ? drafts.put(key, next) : drafts.remove(key));
  }
  return [draft, change];
}

export function useTextDraft(
  drafts: Records<TextDraft>,
  key: string
): [TextDraft, (text: string) => void] {
  const { system } = useRuntime().device;
  const [draft, setDraft] = useDraft(drafts, key, { id: '', text: '' });
  return [draft, text => setDraft({ id: system.randomId(), text })];
}
