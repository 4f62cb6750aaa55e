import { MB } from '@fernleaf/contract';
import workerpool from 'workerpool';

import { extractText } from './extract-text';
import { prepareHtml } from './prepare-html';
import { startWatchdog } from './watchdog';

const tasks = { prepareHtml, extractText };
export type ParserTasks = typeof tasks;

startWatchdog(Number(process.argv[2]) * MB);
workerpool.worker(tasks);
