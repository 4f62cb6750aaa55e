import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Picker, TextField } from '@/components/ui';
import type { Compose } from '@/hooks/useCompose';
import { useCourses } from '@/hooks/useCourses';
import {
  COUNTERPARTS,
  MAX_BODY_LENGTH,
  MAX_SUBJECT_LENGTH,
  type TextProblem,
} from '@fernleaf/contract';

import { AttachmentField } from './AttachmentField';

export function ComposeForm(compose: Compose): ReactNode {
  const { draft, problems, change } = compose;
  const { t } = useTranslation();
  const courses = new Map(useCourses().data?.items.map(course => [course.id, course]));

  function errorOf(
    problem: TextProblem | null | undefined,
    ifEmpty: string,
    limit: number
  ): string | null {
    if (!problem) return null;
    return problem === 'empty' ? ifEmpty : t('common.tooLong', { limit });
  }

  return (
    <>
      <Picker
        label={t('compose.to')}
        choices={COUNTERPARTS}
        value={draft.counterpart}
        labelOf={counterpart => t(`mail.counterpart.${counterpart}`)}
        onChange={counterpart => change({ counterpart })}
      />
      <Picker
        label={t(draft.counterpart === 'tutor' ? 'compose.course' : 'compose.optionalCourse')}
        choices={[null, ...courses.keys()]}
        value={draft.courseId}
        labelOf={id => courses.get(id ?? '')?.title ?? t('compose.noCourse')}
        detailOf={id => courses.get(id ?? '')?.tutorName}
        error={problems?.needsCourse ? t('compose.needsCourse') : null}
        onChange={courseId => change({ courseId })}
      />
      <TextField
        label={t('compose.subject')}
        value={draft.subject}
        limit={MAX_SUBJECT_LENGTH}
        error={errorOf(problems?.subject, t('compose.needsSubject'), MAX_SUBJECT_LENGTH)}
        onChangeText={subject => change({ subject })}
      />
      <TextField
        multiline
        label={t('compose.body')}
        value={draft.body}
        limit={MAX_BODY_LENGTH}
        error={errorOf(problems?.body, t('compose.needsBody'), MAX_BODY_LENGTH)}
        onChangeText={body => change({ body })}
      />
      <AttachmentField {...compose} />
    </>
  );
}
