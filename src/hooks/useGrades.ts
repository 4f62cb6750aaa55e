import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo } from 'react';

import { bestEffort } from '@/lib/async';
import { latestGraded, resultKeyOf } from '@/lib/grade-rows';
import { assessments } from '@/services/courses.service';
import type { Assessment, List } from '@fernleaf/contract';

import { useFormats } from './useFormats';
import { usePreference } from './usePreference';
import { type Reading, useResource } from './useResource';
import { useStudentScope } from './useStudentScope';

export function useAssessments(): Reading<List<Assessment>> {
  return useResource(assessments);
}

/** On a phone that has no record yet of what was seen, only results this recent count as new. */
const RECENT_MS = 14 * 86_400_000;

export function useIsUnseen(): (assessment: Assessment) => boolean {
  const [seenResults] = usePreference('seenResults');
  const seen = useMemo(() => seenResults && new Set(seenResults), [seenResults]);
  return assessment => {
    if (assessment.gradedAt === null) return false;
    return seen
      ? !seen.has(resultKeyOf(assessment))
      : Date.now() - Date.parse(assessment.gradedAt) < RECENT_MS;
  };
}

/** Results count as seen when the student leaves the screen, so their marks stay while they look. */
export function useMarkSeenOnLeaving(): void {
  const { cache, connection, preferences } = useStudentScope();
  useFocusEffect(
    useCallback(() => {
      function markSeen(): void {
        const shown = cache.get(assessments)?.items;
        if (shown) bestEffort(preferences.set('seenResults', latestGraded(shown).map(resultKeyOf)));
      }
      const unsubscribe = connection.store.subscribe((now, before) => {
        if (before.inForeground && !now.inForeground) markSeen();
      });
      return () => {
        unsubscribe();
        markSeen();
      };
    }, [cache, connection, preferences])
  );
}

/** The grade, or else "points/maxPoints". */
export function useResultText({ grade, points, maxPoints }: Assessment): string {
  const formats = useFormats();
  if (grade !== null) return formats.grade(grade);
  if (points === null) return '';
  return maxPoints === null ? String(points) : `${points}/${maxPoints}`;
}
