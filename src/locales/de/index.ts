import common from './common.json';
import courses from './courses.json';
import grades from './grades.json';
import mail from './mail.json';
import more from './more.json';
import reading from './reading.json';

export const de = { ...common, ...courses, ...grades, ...mail, ...more, ...reading };
