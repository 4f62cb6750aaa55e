import { useEffect, useState } from 'react';

import { bestEffort } from '@/lib/async';

import { useRuntime } from './useRuntime';

export function useScreenReader(): boolean {
  const { system } = useRuntime().device;
  const [isOn, setOn] = useState(false);
  useEffect(() => bestEffort(system.isScreenReaderOn().then(setOn)), [system]);
  return isOn;
}
