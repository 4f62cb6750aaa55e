import { assessmentRoutes } from './assessments/routes';
import { assistantRoutes } from './assistant/routes';
import { createSignInFinder } from './auth/access-tokens';
import { authRoutes } from './auth/routes';
import { createBookletParser } from './booklet-parser/booklet-parser';
import { bookletTextRoutes } from './booklet-text/routes';
import { bookletRoutes } from './booklets/routes';
import type { Context } from './context';
import { courseRoutes } from './courses/routes';
import { openDatabase } from './database/connection';
import { migrate } from './database/migrate';
import { faqRoutes } from './faq/routes';
import { fileRoutes } from './files/routes';
import { guardRoutes } from './http/access';
import { type App, createApp } from './http/app';
import { healthRoutes } from './http/health';
import { describeRoutes } from './http/openapi';
import { limitRates } from './http/rate-limits';
import { startJobs } from './jobs/runner';
import { liveRoutes } from './live/routes';
import { staffMailRoutes } from './mail/staff-routes';
import { studentMailRoutes } from './mail/student-routes';
import { newsRoutes } from './news/routes';
import type { Parts } from './parts';
import { pushRoutes } from './push/routes';
import type { Settings } from './settings';
import { studentRoutes } from './students/routes';
import { studyRoutes } from './study/routes';
import { webCampusRoutes } from './web-campus/routes';

const AREAS = [
  healthRoutes,
  authRoutes,
  studentRoutes,
  courseRoutes,
  fileRoutes,
  bookletRoutes,
  bookletTextRoutes,
  assessmentRoutes,
  studentMailRoutes,
  staffMailRoutes,
  newsRoutes,
  faqRoutes,
  assistantRoutes,
  studyRoutes,
  pushRoutes,
  webCampusRoutes,
  liveRoutes,
];

/** Migrates the database and starts the jobs. The caller makes it listen; `close` ends it all. */
export async function createServer(settings: Settings, parts: Parts): Promise<App> {
  await migrate(settings.DATABASE_URL);

  const app = await createApp(settings, parts.logStream);
  const db = openDatabase(
    settings.DATABASE_URL,
    settings.DATABASE_POOL_SIZE,
    parts.timing.databaseTimeout
  );
  const bookletParser = createBookletParser();
  const context: Context = {
    ...parts,
    settings,
    db,
    findSignIn: createSignInFinder(db),
    bookletParser,
    log: app.log,
  };

  const jobs = startJobs(context);
  app.addHook('onClose', async () => {
    await jobs.stop();
    await bookletParser.close();
    await db.destroy();
  });

  await parts.extend?.(app);
  guardRoutes(app, context);
  await limitRates(app, settings);
  await describeRoutes(app);
  for (const addRoutes of AREAS) await addRoutes(app, context);
  return app;
}
