import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { StudentStack } from '@/components/shell/StudentStack';
import { useRuntime } from '@/hooks/useRuntime';
import { StudentScopeContext } from '@/hooks/useStudentScope';

/** Puts the tabs behind a screen that a link opens, so that it has a way back. */
export const unstable_settings = { anchor: '(tabs)' };

export default function StudentLayout(): ReactNode {
  const session = useStore(useRuntime().session.store);
  if (session.status !== 'signed-in') return null;
  return (
    <StudentScopeContext value={session.scope}>
      <StudentStack />
    </StudentScopeContext>
  );
}
