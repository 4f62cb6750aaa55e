import { toPdf } from '../../dev/sample/booklet-pdf';
import { exitWith } from '../../server/src/startup-error';

import { startCampus } from './campus';
import { HEART } from './files';

// Jest's React Native environment can neither host the server nor write a PDF, so this process does.
const campus = await startCampus().catch(exitWith);
const heartPdf = (await toPdf(HEART)).toString('base64');
process.send({ serverUrl: campus.url, institutionUrl: campus.institution.url, heartPdf });
process.once('disconnect', () => campus.stop().then(() => process.exit(0)));
