import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet, Text, TextField } from '@/components/ui';
import { useBusy } from '@/hooks/useBusy';
import { useDraft } from '@/hooks/useDraft';
import { useNotes } from '@/hooks/useNotes';
import { usePlaceLabel } from '@/hooks/usePlaceLabel';
import { useStudentScope } from '@/hooks/useStudentScope';
import { useToast } from '@/hooks/useToast';
import type { NoteSpot } from '@/store/notes';
import { findTextProblem, MAX_NOTE_LENGTH, type Note } from '@fernleaf/contract';

interface Props {
  /** A note to edit, or the spot for a new one. */
  target: Note | NoteSpot;
  onClose(): void;
}

export function NoteSheet({ target: latest, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const labelOf = usePlaceLabel();
  const toast = useToast();
  const isEdit = 'id' in latest;
  const [{ target, text }, setDraft] = useDraft(
    useStudentScope().drafts.notes,
    isEdit ? latest.id : latest.bookletId,
    {
      target: latest,
      text: (isEdit && latest.text) || '',
    }
  );
  const setText = (typed: string): void =>
    setDraft({ target: typed || isEdit ? target : latest, text: typed });
  const { save } = useNotes(target.courseId);
  const [error, setError] = useState<string | null>(null);
  const [isSaving, whileSaving] = useBusy();

  async function submit(): Promise<void> {
    const messages = {
      empty: t('notes.blank'),
      'too-long': t('common.tooLong', { limit: MAX_NOTE_LENGTH }),
    };
    const invalid = findTextProblem(text, MAX_NOTE_LENGTH);
    const problem = invalid ? messages[invalid] : await save(target, text.trim());
    if (problem) return setError(problem);
    setText('');
    toast(t('notes.saved'));
    onClose();
  }

  return (
    <Sheet title={t(isEdit ? 'notes.edit' : 'notes.add')} onClose={onClose}>
      <Text variant="detail" color="textSoft" numberOfLines={2}>
        {labelOf(target)}
      </Text>
      <TextField
        autoFocus
        multiline
        label={t('notes.field')}
        value={text}
        onChangeText={setText}
        limit={MAX_NOTE_LENGTH}
        error={error}
      />
      <Button label={t('common.save')} busy={isSaving} onPress={() => whileSaving(submit)} />
    </Sheet>
  );
}
