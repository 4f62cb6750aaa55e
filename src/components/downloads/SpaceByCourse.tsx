import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ListRow, Section } from '@/components/ui';
import { useCourse } from '@/hooks/useCourses';
import { useFormats } from '@/hooks/useFormats';
import { type BookletFile, totalBytes } from '@/lib/booklets';
import { groupedBy } from '@/lib/collections';

import { DeleteButton } from './DeleteSheet';

function CourseSpace({ courseId, files }: { courseId: string; files: BookletFile[] }): ReactNode {
  const { t } = useTranslation();
  const title = useCourse(courseId)?.title ?? t('downloads.otherCourse');
  const size = useFormats().size(totalBytes(files));
  return (
    <Card>
      <ListRow
        icon="library"
        title={title}
        detail={t('downloads.usage', { count: files.length, size })}
        end={
          <DeleteButton
            label={t('downloads.deleteCourse', { title })}
            title={title}
            files={files}
          />
        }
      />
    </Card>
  );
}

export function SpaceByCourse({ copies }: { copies: BookletFile[] }): ReactNode {
  const { t } = useTranslation();
  if (copies.length === 0) return null;
  return (
    <Section title={t('downloads.byCourse')}>
      {[...groupedBy(copies, copy => copy.courseId)].map(([courseId, files]) => (
        <CourseSpace key={courseId} courseId={courseId} files={files} />
      ))}
    </Section>
  );
}
