import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, IconButton, ListRow, PageList, Placeholder } from '@/components/ui';
import { useCatalogue } from '@/hooks/useCourses';
import { useNotes } from '@/hooks/useNotes';
import { usePlaceLabel } from '@/hooks/usePlaceLabel';
import { useRuntime } from '@/hooks/useRuntime';
import { useToast } from '@/hooks/useToast';
import { groupedBy } from '@/lib/collections';
import type { Course, Note } from '@fernleaf/contract';

import { NoteCard } from './NoteCard';

export function CourseNotes({ course }: { course: Course }): ReactNode {
  const { t } = useTranslation();
  const { system } = useRuntime().device;
  const toast = useToast();
  const labelOf = usePlaceLabel();
  const { booklets } = useCatalogue();
  const reading = useNotes(course.id);
  const notes = [...groupedBy(reading.notes, note => note.bookletId).values()].flat();

  function share(): void {
    const textOf = (note: Note): string =>
      `${note.bookletTitle}, ${labelOf(note)}\n${note.text ?? t('notes.bookmark')}`;
    system
      .shareText([course.title, ...notes.map(textOf)].join('\n\n'))
      .catch(() => toast(t('common.cannotOpen')));
  }

  return (
    <PageList
      data={notes}
      refresh={reading.refresh}
      renderItem={({ item }) => (
        <NoteCard
          note={item}
          booklet={booklets.get(item.bookletId)?.booklet}
          isSynced={reading.isSynced(item)}
          onRemove={() => reading.remove(item)}
        />
      )}
      ListHeaderComponent={
        <ListRow
          title={course.title}
          detail={t('notes.title')}
          end={
            notes.length > 0 && (
              <IconButton
                icon="share-social"
                tone="primary"
                label={t('notes.share')}
                onPress={share}
              />
            )
          }
        />
      }
      ListEmptyComponent={
        reading.data ? (
          <EmptyState icon="bookmarks" title={t('notes.empty')} line={t('notes.emptyLine')} />
        ) : (
          <Placeholder {...reading} />
        )
      }
    />
  );
}
