import type { BookletFormat } from '@fernleaf/contract';

import { openRecords, type Records } from './records.store';
import type { StudentCore } from './student-core';

export interface PreferenceValues {
  format: BookletFormat;
  allowMobileData: boolean;
  /** For both, null follows the phone's own setting. */
  textScale: number | null;
  darkPage: boolean | null;
  /** The key of the booklet file that was opened last. */
  lastOpened: string | null;
  /** Null until Grades has been visited on this phone. */
  seenResults: string[] | null;
  pushInvitationDismissed: boolean;
}

const DEFAULTS: PreferenceValues = {
  format: 'epub',
  allowMobileData: false,
  textScale: null,
  darkPage: null,
  lastOpened: null,
  seenResults: null,
  pushInvitationDismissed: false,
};

export interface Preferences {
  store: Records<unknown>['store'];
  get<Name extends keyof PreferenceValues>(name: Name): PreferenceValues[Name];
  set<Name extends keyof PreferenceValues>(
    name: Name,
    value: PreferenceValues[Name]
  ): Promise<void>;
}

export async function openPreferences({ shelves }: StudentCore): Promise<Preferences> {
  const records = await openRecords<unknown>(shelves.personal.within('preferences'));
  return {
    store: records.store,
    get: name => (records.get(name) as PreferenceValues[typeof name]) ?? DEFAULTS[name],
    set: records.put,
  };
}
