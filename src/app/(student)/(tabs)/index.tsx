import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CourseCard } from '@/components/courses/CourseCard';
import { Hero } from '@/components/home/Hero';
import { HomeSection } from '@/components/home/HomeSection';
import { LatestGradeCard } from '@/components/home/LatestGradeCard';
import { UnreadMailCard } from '@/components/home/UnreadMailCard';
import { FailedMailNotice } from '@/components/mail/FailedMailNotice';
import { PushInvitation } from '@/components/more/PushPermission';
import { NewsCard } from '@/components/news/NewsCard';
import { Page, SearchLink } from '@/components/ui';
import { useCourses } from '@/hooks/useCourses';
import { useNews } from '@/hooks/useEditorial';
import { useAssessments } from '@/hooks/useGrades';
import { useInbox } from '@/hooks/useMail';
import { refreshAll } from '@/hooks/useResource';
import { latestGraded } from '@/lib/grade-rows';

const GRADES_SHOWN = 3;
const COURSES_SHOWN = 8;
const NEWS_SHOWN = 2;

export default function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const inbox = useInbox();
  const assessments = useAssessments();
  const courses = useCourses();
  const news = useNews();
  const latest = latestGraded(assessments.data?.items ?? []).slice(0, GRADES_SHOWN);

  return (
    <Page refresh={() => refreshAll(inbox, assessments, courses, news)}>
      <Hero />
      <SearchLink label={t('search.field')} onPress={() => router.navigate('/search')} />
      <FailedMailNotice />
      <UnreadMailCard />
      <PushInvitation />
      <HomeSection
        title={t('home.latestGrades')}
        href="/grades"
        reading={assessments}
        emptyText={t('grades.empty')}
      >
        {latest.map(assessment => (
          <LatestGradeCard key={assessment.id} assessment={assessment} />
        ))}
      </HomeSection>
      <HomeSection
        title={t('home.yourCourses')}
        href="/courses"
        reading={courses}
        emptyText={t('courses.empty')}
      >
        {(courses.data?.items ?? []).slice(0, COURSES_SHOWN).map(course => (
          <CourseCard key={course.id} course={course} onPress={() => router.navigate('/courses')} />
        ))}
      </HomeSection>
      <HomeSection title={t('news.title')} href="/news" reading={news} emptyText={t('news.empty')}>
        {news.items.slice(0, NEWS_SHOWN).map(item => (
          <NewsCard key={item.id} item={item} />
        ))}
      </HomeSection>
    </Page>
  );
}
