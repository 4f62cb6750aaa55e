import type { IconName } from '@/components/ui';
import type { Counterpart } from '@fernleaf/contract';

export const COUNTERPART_ICONS: Record<Counterpart, IconName> = {
  study_support: 'people',
  tech_support: 'construct',
  tutor: 'school',
};
