import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import type { FlatList } from 'react-native';

import { PageList } from '@/components/ui';
import { useIsUnseen } from '@/hooks/useGrades';
import type { GradeRow } from '@/lib/grade-rows';

import { AssessmentCard } from './AssessmentCard';
import { CourseHeader } from './CourseHeader';

const TIME_TO_DRAW_MS = 150;

interface Props {
  rows: GradeRow[];
  /** The assessment to bring into view. */
  openedId: string | undefined;
  empty: ReactElement;
  refresh(): Promise<boolean>;
}

export function GradeList({ rows, openedId, empty, refresh }: Props): ReactNode {
  const list = useRef<FlatList<GradeRow>>(null);
  const retry = useRef<ReturnType<typeof setTimeout>>(undefined);
  const isUnseen = useIsUnseen();
  const openedIndex = rows.findIndex(({ kind, id }) => kind === 'assessment' && id === openedId);

  useEffect(() => {
    if (openedIndex >= 0) list.current?.scrollToIndex({ index: openedIndex, viewPosition: 0.4 });
    return () => clearTimeout(retry.current);
  }, [openedIndex, openedId]);

  // The list knows only where the rows are that it has drawn, so it gets near first.
  function approach({
    index,
    averageItemLength,
  }: {
    index: number;
    averageItemLength: number;
  }): void {
    list.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
    retry.current = setTimeout(
      () => list.current?.scrollToIndex({ index, viewPosition: 0.4 }),
      TIME_TO_DRAW_MS
    );
  }

  return (
    <PageList
      ref={list}
      data={rows}
      keyExtractor={({ kind, id }) => `${kind} ${id}`}
      refresh={refresh}
      onScrollToIndexFailed={approach}
      ListEmptyComponent={empty}
      renderItem={({ item }) =>
        item.kind === 'course' ? (
          <CourseHeader id={item.id} title={item.title} summary={item.summary} />
        ) : (
          <AssessmentCard
            assessment={item.assessment}
            isNew={isUnseen(item.assessment)}
            isOpened={item.id === openedId}
          />
        )
      }
    />
  );
}
