import { useStore } from 'zustand';

import type { PreferenceValues } from '@/store/preferences.store';

import { useStoring } from './useStoring';
import { useStudentScope } from './useStudentScope';

export function usePreference<Name extends keyof PreferenceValues>(
  name: Name
): [PreferenceValues[Name], (value: PreferenceValues[Name]) => void] {
  const { preferences } = useStudentScope();
  const storing = useStoring();
  const value = useStore(preferences.store, () => preferences.get(name));
  return [value, next => storing(preferences.set(name, next))];
}
