import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChatHeading, InputBar, Notice, Text } from '@/components/ui';
import { useAssistant } from '@/hooks/useAssistant';
import { useOnline } from '@/hooks/useOnline';
import { type Course, MAX_QUESTION_LENGTH } from '@fernleaf/contract';

import { ChatHistory } from './ChatHistory';

export function Chat({ course }: { course: Course }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const assistant = useAssistant(course.id);
  const { history, text, setText, isAsking, problem, ask } = assistant;

  function status(): ReactNode {
    if (!isOnline)
      return <Notice tone="warning" icon="cloud-offline" text={t('assistant.offline')} />;
    if (problem === 'limit') return <Notice tone="warning" text={t('assistant.limit')} />;
    if (problem) {
      return (
        <Notice
          tone="danger"
          text={t(problem === 'timeout' ? 'assistant.timeout' : 'assistant.failed')}
          actions={[{ label: t('common.retry'), onPress: ask }]}
        />
      );
    }
    return (
      history.data && (
        <Text variant="caption" color="textMuted" centered>
          {t('assistant.remaining', { count: history.data.remainingToday })}
        </Text>
      )
    );
  }

  return (
    <>
      <ChatHeading title={course.title} detail={t('assistant.caution')} />
      <ChatHistory {...assistant} />
      <InputBar
        label={t('assistant.field')}
        text={isAsking ? '' : text}
        limit={MAX_QUESTION_LENGTH}
        disabled={!isOnline || isAsking}
        onChange={setText}
        onSend={ask}
      >
        {status()}
      </InputBar>
    </>
  );
}
