import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ListRow, ProgressBar } from '@/components/ui';
import { useDownloadedCount } from '@/hooks/useDownloads';
import { type Course, isReadable } from '@fernleaf/contract';

const ICONS = {
  active: 'library',
  completed: 'checkmark-done',
  paused: 'pause',
  cancelled: 'close',
} as const;

export function CourseCard({ course, onPress }: { course: Course; onPress(): void }): ReactNode {
  const { t } = useTranslation();
  const { status } = course;
  const count = useDownloadedCount(course.id);
  const details = [
    status !== 'active' && t(`courses.status.${status}`),
    isReadable(status) && t('courses.downloaded', { count }),
  ];
  return (
    <Card onPress={onPress}>
      <ListRow
        icon={ICONS[status]}
        tone={isReadable(status) ? 'primary' : 'neutral'}
        title={course.title}
        detail={details.filter(Boolean).join(' · ')}
      />
      <ProgressBar percent={course.progressPercent} withFigure />
    </Card>
  );
}
