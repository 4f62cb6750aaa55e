import { Stack, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { DownloadFirst } from '@/components/reader/DownloadFirst';
import { Reader } from '@/components/reader/Reader';
import { Gone } from '@/components/ui';
import { useCatalogue } from '@/hooks/useCourses';
import { useInstalledCopies } from '@/hooks/useDownloads';
import { filesOf } from '@/lib/booklets';
import type { ReaderParams } from '@/lib/routes';

export default function ReaderScreen(): ReactNode {
  const { id, format, place = 'null' } = useLocalSearchParams<ReaderParams>();
  const { booklets, hides } = useCatalogue();
  const [attempt, setAttempt] = useState(0);

  const copy = useInstalledCopies().find(
    file => file.bookletId === id && file.format === format && !hides(file)
  );
  const listed = booklets.get(id);
  const published =
    listed && filesOf(listed.course.id, listed.booklet).find(file => file.format === format);
  const file = published ?? copy;
  if (!file) return <Gone />;

  return (
    <>
      <Stack.Screen options={{ title: file.title }} />
      {copy ? (
        <Reader
          key={`${copy.path} ${place} ${attempt}`}
          copy={copy}
          place={JSON.parse(place)}
          onRetry={() => setAttempt(attempt + 1)}
        />
      ) : (
        <DownloadFirst file={file} />
      )}
    </>
  );
}
