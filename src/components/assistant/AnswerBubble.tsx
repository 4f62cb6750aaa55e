import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Bubble, BubbleLink, Button } from '@/components/ui';
import { useInstalledCopies } from '@/hooks/useDownloads';
import { usePreference } from '@/hooks/usePreference';
import { preferring } from '@/lib/booklets';
import { routes } from '@/lib/routes';
import type { AssistantMessage, Source } from '@fernleaf/contract';

function SourceLink({
  source: { bookletId, bookletTitle, section, places },
}: {
  source: Source;
}): ReactNode {
  const { t } = useTranslation();
  const [format] = usePreference('format');
  const copies = useInstalledCopies().filter(copy => copy.bookletId === bookletId);
  const onPhone = places.filter(place => copies.some(copy => copy.format === place.format));
  const place = preferring(format, onPhone) ?? preferring(format, places);
  const title = section || bookletTitle;
  return (
    <BubbleLink
      icon="book"
      title={title}
      detail={bookletTitle}
      label={t('assistant.source', { source: title })}
      onPress={() => place && router.navigate(routes.readerAt(bookletId, place))}
    />
  );
}

export function AnswerBubble({
  answer,
  question,
}: {
  answer: AssistantMessage;
  question?: string;
}): ReactNode {
  const { t } = useTranslation();
  if (answer.sources.length > 0) {
    // A quotation may end in mid-sentence.
    return (
      <Bubble avatar="sparkles" text={answer.text.replace(/[,;]$/, ' …')}>
        {answer.sources.map((source, index) => (
          <SourceLink key={index} source={source} />
        ))}
      </Bubble>
    );
  }
  const askTutor = (): void =>
    router.navigate(routes.compose({ to: 'tutor', courseId: answer.courseId, question }));
  return (
    <Bubble avatar="sparkles" text={t('assistant.noAnswer')}>
      <Button tone="primary" icon="mail" label={t('assistant.askTutor')} onPress={askTutor} />
    </Bubble>
  );
}
