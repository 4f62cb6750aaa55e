import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet, Text, TextField } from '@/components/ui';
import { useBusy } from '@/hooks/useBusy';
import { useDraft } from '@/hooks/useDraft';
import { useNotes } from '@/hooks/useNotes';
import { usePlaceLabel } from '@/hooks/usePlaceLabel';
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
  // An edit is based on the revision that the student began with, whatever syncs meanwhile.
  const [target] = useState(latest);
  const { save } = useNotes(target.courseId);
  const isEdit = 'id' in target;
  const original = (isEdit && target.text) || '';
  const [text, setText] = useDraft(`note/${isEdit ? target.id : target.bookletId}`, original);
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
    setText(original);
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
