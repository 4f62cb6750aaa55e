import { createContext, useContext } from 'react';

import type { StudentScope } from '@/store/student-scope';

export const StudentScopeContext = createContext<StudentScope | null>(null);

export function useStudentScope(): StudentScope {
  const scope = useContext(StudentScopeContext);
  if (!scope) throw new Error('useStudentScope is for the routes in (student)');
  return scope;
}
