import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { ChatHeading, Page, PageList, Placeholder } from '@/components/ui';
import { type Conversation, useConversation, useCounterpart } from '@/hooks/useMail';
import type { Envelope } from '@/store/outgoing-mail';

import { Message } from './Message';
import { ReplyBar } from './ReplyBar';
import { COUNTERPART_ICONS } from './counterpart-icons';

function Messages({
  envelope,
  conversation,
}: {
  envelope: Envelope;
  conversation: Conversation;
}): ReactNode {
  const { name, courseTitle } = useCounterpart(envelope);
  return (
    <>
      <Stack.Screen options={{ title: name }} />
      <ChatHeading title={envelope.subject} detail={courseTitle} />
      <PageList
        inverted
        data={conversation.messages}
        onEndReached={conversation.loadOlder}
        renderItem={({ item }) => (
          <Message
            message={item}
            staffName={name}
            staffIcon={COUNTERPART_ICONS[envelope.counterpart]}
          />
        )}
      />
      <ReplyBar thread={envelope} isThreadOnServer={conversation.isOnServer} />
    </>
  );
}

export function Thread({ id }: { id: string }): ReactNode {
  const conversation = useConversation(id);
  const { envelope } = conversation;
  if (envelope) return <Messages envelope={envelope} conversation={conversation} />;
  return (
    <Page>
      <Placeholder {...conversation} />
    </Page>
  );
}
