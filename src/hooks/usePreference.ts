import { useStore } from 'zustand';

import type { PreferenceValues } from '@/store/preferences.store';

import { useStudentScope } from './useStudentScope';
import { useStoring } from './useToast';

export function usePreference<Name extends keyof PreferenceValues>(
  name: Name
): [PreferenceValues[Name], (value: PreferenceValues[Name]) => void] {
  const { preferences } = useStudentScope();
  const storing = useStoring();
  const value = useStore(preferences.store, () => preferences.get(name));
  return [value, next => storing(preferences.set(name, next))];
}
