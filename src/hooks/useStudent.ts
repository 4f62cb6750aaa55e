import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createTurns } from '@/lib/async';
import { me, saveSettings } from '@/services/student.service';
import type { SettingsChange, Student } from '@fernleaf/contract';

import { type Reading, useResource } from './useResource';
import { useStudentScope } from './useStudentScope';
import { useToast } from './useToast';

export function useStudent(): Reading<Student> {
  return useResource(me);
}

/** A change shows at once, and is taken back with a message if the server does not get it. */
export function useSettings(): Reading<Student> & { change(change: SettingsChange): void } {
  const { t } = useTranslation();
  const { api, cache } = useStudentScope();
  const toast = useToast();
  const reading = useStudent();
  const [unsaved, setUnsaved] = useState<SettingsChange[]>([]);
  const [inTurn] = useState(createTurns);

  async function change(next: SettingsChange): Promise<void> {
    setUnsaved(changes => [...changes, next]);
    try {
      cache.put(me, await inTurn(() => saveSettings(api, next)));
    } catch {
      toast(t('notifications.notSaved'));
    }
    setUnsaved(changes => changes.filter(other => other !== next));
  }

  return { ...reading, data: reading.data && Object.assign({}, reading.data, ...unsaved), change };
}
