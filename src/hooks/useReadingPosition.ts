import isEqual from 'fast-deep-equal';
import { useState } from 'react';

import type { Whereabouts } from '@/device/booklet-views';
import { bestEffort } from '@/lib/async';
import { type BookletFile, keyOf } from '@/lib/booklets';
import { positionChange, syncedPositions } from '@/services/study.service';
import { MAX_TITLE_LENGTH, type Place, type ReadingPosition } from '@fernleaf/contract';

import { useResource } from './useResource';
import { useStudentScope } from './useStudentScope';

export interface PositionTracking {
  /** Where this device left off. */
  savedPlace: Place | null;
  /** Null until the booklet is on screen. */
  whereabouts: Whereabouts | null;
  /** A newer position from another device, for the student to take or leave. */
  offered: ReadingPosition | null;
  dismissOffer(): void;
  onMove(whereabouts: Whereabouts): void;
}

export function useReadingPosition(file: BookletFile): PositionTracking {
  const { deviceId, pending, positions, preferences } = useStudentScope();
  const { courseId, bookletId, format } = file;
  const key = keyOf(file);
  const synced = useResource(syncedPositions).data?.items.find(
    position => position.bookletId === bookletId && position.place.format === format
  );
  // After a sign-out, only the server still knows this device's own position.
  const [own] = useState(
    () => positions.get(key) ?? (synced?.deviceId === deviceId ? synced : undefined)
  );
  const [whereabouts, setWhereabouts] = useState<Whereabouts | null>(null);
  const [isDismissed, setDismissed] = useState(false);

  function onMove({ section, ...reported }: Whereabouts): void {
    const next = {
      ...reported,
      section: section && [...section].slice(0, MAX_TITLE_LENGTH).join(''),
    };
    setWhereabouts(next);
    if (!whereabouts) bestEffort(preferences.set('lastOpened', key));
    // Merely opening a booklet must not outrank reading that was done on another device.
    if (!whereabouts || isEqual(whereabouts.place, next.place)) return;
    const position = {
      ...next,
      courseId,
      bookletId,
      deviceId,
      updatedAt: new Date().toISOString(),
    };
    bestEffort(positions.put(key, position));
    bestEffort(pending.add(positionChange(position)));
  }

  const isNewer =
    synced?.deviceId === deviceId
      ? !own && !positions.get(key)
      : synced && synced.updatedAt > (own?.updatedAt ?? '');
  const isWorthOffering =
    synced && isNewer && whereabouts && !isDismissed && !isEqual(synced.place, whereabouts.place);
  return {
    savedPlace: own?.place ?? null,
    whereabouts,
    offered: isWorthOffering ? synced : null,
    dismissOffer: () => setDismissed(true),
    onMove,
  };
}
