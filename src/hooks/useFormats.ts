import { FORMATS, type Formats } from '@/lib/format';

import { useRuntime } from './useRuntime';

export function useFormats(): Formats {
  return FORMATS[useRuntime().language];
}
