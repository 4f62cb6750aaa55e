import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Thread } from '@/components/mail/Thread';

export default function ThreadScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <Thread key={id} id={id} />;
}
