import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Badge,
  Card,
  ConfirmSheet,
  IconButton,
  ListRow,
  Row,
  Text,
  Touchable,
} from '@/components/ui';
import { useFormats } from '@/hooks/useFormats';
import { usePlaceLabel } from '@/hooks/usePlaceLabel';
import { routes } from '@/lib/routes';
import type { Booklet, Note } from '@fernleaf/contract';

import { NoteSheet } from './NoteSheet';

interface Props {
  note: Note;
  /** Undefined if it has been deleted or is hidden. */
  booklet: Booklet | undefined;
  isSynced: boolean;
  onRemove(): void;
}

export function NoteCard({ note, booklet, isSynced, onRemove }: Props): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const labelOf = usePlaceLabel();
  const [sheet, setSheet] = useState<'edit' | 'remove' | null>(null);
  const close = (): void => setSheet(null);
  const look =
    note.text === null
      ? ({ icon: 'bookmark', tone: 'warning' } as const)
      : ({ icon: 'create' } as const);

  return (
    <Card>
      <Touchable onPress={() => router.navigate(routes.readerAt(note.bookletId, note.place))}>
        <ListRow {...look} title={labelOf(note)} detail={booklet?.title ?? note.bookletTitle} />
      </Touchable>
      {note.text !== null && <Text selectable>{note.text}</Text>}
      <Row gap="xs">
        <Row fill wrap gap="sm">
          <Text variant="caption" color="textMuted">
            {formats.date(note.updatedAt)}
          </Text>
          {!isSynced && <Badge icon="time" label={t('notes.notSynced')} />}
          {!booklet && <Badge label={t('notes.bookletGone')} />}
          {booklet && booklet.version > note.bookletVersion && (
            <Badge tone="warning" label={t('notes.earlierVersion')} />
          )}
        </Row>
        {note.text === null ? (
          <IconButton icon="trash" label={t('notes.removeBookmark')} onPress={onRemove} />
        ) : (
          <>
            <IconButton icon="pencil" label={t('notes.edit')} onPress={() => setSheet('edit')} />
            <IconButton icon="trash" label={t('notes.remove')} onPress={() => setSheet('remove')} />
          </>
        )}
      </Row>
      {sheet === 'edit' && <NoteSheet target={note} onClose={close} />}
      {sheet === 'remove' && (
        <ConfirmSheet
          title={t('notes.remove')}
          line={t('notes.removeLine')}
          confirmLabel={t('common.delete')}
          onConfirm={onRemove}
          onClose={close}
        />
      )}
    </Card>
  );
}
