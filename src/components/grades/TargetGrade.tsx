import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Card,
  Figures,
  Notice,
  Page,
  Placeholder,
  Section,
  Text,
  TextField,
} from '@/components/ui';
import { useDraft } from '@/hooks/useDraft';
import { useFormats } from '@/hooks/useFormats';
import { useAssessments } from '@/hooks/useGrades';
import { useStudentScope } from '@/hooks/useStudentScope';
import { latestGraded, summaryOf } from '@/lib/grade-rows';
import { type Outlook, outlookFor, parseTarget } from '@/lib/target-grade';
import { type Course, MAX_GRADE, MIN_GRADE } from '@fernleaf/contract';

import { GradeChart } from './GradeChart';

function OutlookNotice({ outlook }: { outlook: Outlook }): ReactNode {
  const { t } = useTranslation();
  const { grade } = useFormats();
  switch (outlook.kind) {
    case 'finished':
      return <Notice text={t('target.finished')} />;
    case 'within-reach':
      return (
        <Notice
          icon="locate"
          text={t('target.needed', { count: outlook.remaining, grade: grade(outlook.needed) })}
        />
      );
    case 'out-of-reach':
      return (
        <Notice
          tone="warning"
          text={t('target.outOfReach', {
            lowest: grade(outlook.lowest),
            highest: grade(outlook.highest),
          })}
        />
      );
  }
}

export function TargetGrade({ course }: { course: Course }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const reading = useAssessments();
  const { drafts } = useStudentScope();
  const [{ text }, setDraft] = useDraft(drafts.targetGrades, course.id, { text: '' });
  if (!reading.data)
    return (
      <Page>
        <Placeholder {...reading} />
      </Page>
    );

  const assessments = reading.data.items.filter(({ courseId }) => courseId === course.id);
  const { average, graded, total } = summaryOf(assessments);
  const target = parseTarget(text);
  const points = latestGraded(assessments)
    .reverse()
    .flatMap(({ grade, gradedAt }) => (grade && gradedAt ? { grade, gradedAt } : []));
  const figures = [
    { label: t('target.average'), value: average === null ? '–' : formats.grade(average) },
    { label: t('target.graded'), value: graded },
    { label: t('target.toCome'), value: total - graded },
  ];

  return (
    <Page>
      <Card>
        <Text variant="title" role="heading">
          {course.title}
        </Text>
        <TextField
          label={t('target.field')}
          inputMode="decimal"
          placeholder={`${formats.grade(MIN_GRADE)} – ${formats.grade(MAX_GRADE)}`}
          maxLength={5}
          value={text}
          onChangeText={typed => setDraft({ text: typed })}
          error={text.trim() && target === null ? t('target.invalid') : null}
        />
        {target !== null && <OutlookNotice outlook={outlookFor(target, assessments)} />}
        <Text variant="detail" color="textSoft">
          {t('target.assumption')}
        </Text>
      </Card>
      <Section title={t('target.overTime')}>
        <Card>
          <Figures figures={figures} />
          {points.length > 0 ? (
            <GradeChart points={points} target={target} />
          ) : (
            <Text color="textSoft" centered>
              {t('grades.empty')}
            </Text>
          )}
        </Card>
      </Section>
    </Page>
  );
}
