import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Bubble, Column, EmptyState, Page, PageList, Placeholder } from '@/components/ui';
import type { Assistant } from '@/hooks/useAssistant';
import { useColors } from '@/theme';

import { AnswerBubble } from './AnswerBubble';

function AwaitedTurn({ question }: { question: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="md">
      <Bubble text={question} />
      <Bubble avatar="sparkles" text={t('assistant.thinking')}>
        <ActivityIndicator color={useColors().primary} />
      </Bubble>
    </Column>
  );
}

export function ChatHistory({ history, isAsking, text }: Assistant): ReactNode {
  const { t } = useTranslation();
  const messages = history.items;
  if (messages.length === 0 && !isAsking) {
    return (
      <Page>
        {history.data ? (
          <EmptyState
            icon="sparkles"
            title={t('assistant.empty')}
            line={t('assistant.emptyLine')}
          />
        ) : (
          <Placeholder {...history} />
        )}
      </Page>
    );
  }
  return (
    <PageList
      inverted
      data={messages}
      onEndReached={history.loadOlder}
      ListHeaderComponent={isAsking ? <AwaitedTurn question={text.trim()} /> : undefined}
      renderItem={({ item, index }) =>
        item.role === 'user' ? (
          <Bubble text={item.text} />
        ) : (
          <AnswerBubble answer={item} question={messages[index + 1]?.text} />
        )
      }
    />
  );
}
