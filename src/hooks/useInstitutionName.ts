import { useEffect, useState } from 'react';

import { bestEffort } from '@/lib/async';
import { fetchAuthConfig } from '@/services/auth.service';

import { useOnline } from './useOnline';
import { useRuntime } from './useRuntime';

export function useInstitutionName(): string | undefined {
  const { http } = useRuntime();
  const isOnline = useOnline();
  const [name, setName] = useState<string>();
  useEffect(() => {
    if (isOnline) bestEffort(fetchAuthConfig(http).then(config => setName(config.institutionName)));
  }, [http, isOnline]);
  return name;
}
