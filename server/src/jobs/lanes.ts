import { extractText } from '../booklet-text/extraction';
import type { Context } from '../context';
import { clearAway } from '../housekeeping/clear-away';
import { announceNews } from '../news/publishing';
import { deliverPush } from '../push/delivery';

import type { Jobs } from './queue';

const HANDLERS: { [Name in keyof Jobs]: (context: Context, job: Jobs[Name]) => Promise<void> } = {
  pushToStudent: deliverPush,
  pushToMany: deliverPush,
  announceNews,
  extractText,
  clearAway,
};

export function runJob<Name extends keyof Jobs>(
  context: Context,
  name: Name,
  payload: unknown
): Promise<void> {
  return HANDLERS[name](context, payload as Jobs[Name]);
}

/** Each lane has workers of its own, so that neither news nor a long PDF holds up a grade. */
export interface Lane {
  jobs: (keyof Jobs)[];
  concurrency: number;
  /** A job that has been locked for longer counts as abandoned. */
  deadline: 'quickJobDeadline' | 'slowJobDeadline';
  crontab?: string;
}

export const LANES: Lane[] = [
  { jobs: ['pushToStudent', 'announceNews'], concurrency: 8, deadline: 'quickJobDeadline' },
  { jobs: ['pushToMany'], concurrency: 4, deadline: 'quickJobDeadline' },
  {
    jobs: ['extractText', 'clearAway'],
    concurrency: 2,
    deadline: 'slowJobDeadline',
    crontab: '17 * * * * clearAway',
  },
];
