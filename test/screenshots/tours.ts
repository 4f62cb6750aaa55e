const LONG_TITLE =
  'Krankenhausfinanzierungsreformgesetz und Pflegepersonaluntergrenzen im Vergleich';

const chip = (format, state = '') => new RegExp(`^${format} \\w+ The heart.*${state}$`);

async function readAndMark({ t, page, tap, type, back, photograph }) {
  for (const format of ['PDF', 'HTML', 'EPUB']) await tap(chip(format));
  await photograph('course');
  for (const format of ['PDF', 'EPUB']) {
    await tap(chip(format, t('downloads.state.done')));
    await tap(t('reader.contents'));
    await photograph(`contents-${format}`);
    await tap('The valves');
    await tap(t('notes.addBookmark'));
    await photograph(`reader-${format}`);
    await back();
  }
  await tap(chip('HTML', t('downloads.state.done')));
  await photograph('reader');
  await tap(t('reader.appearance'));
  await photograph('appearance');
  await tap(t('common.close'));
  await tap(t('search.inBooklet'));
  await type(t('search.inBooklet'), 'mitral');
  await photograph('reader-search');
  await tap('The cardiac cycle');
  await tap(t('notes.add'));
  await type(
    t('notes.field'),
    'First sound: the inlet valves close. Second sound: the outlet valves.'
  );
  await photograph('note');
  await tap(t('common.save'));
  await photograph('toast');
  await page.getByText(t('notes.saved')).waitFor({ state: 'hidden' });
  await back();
  await tap(t('notes.short'));
  await photograph('notes');
  await back();
}

async function askAndAim({ t, tap, type, back, photograph }) {
  await tap(t('assistant.open'));
  await photograph('assistant-empty');
  for (const question of [
    'When is the exam in Vienna?',
    'Why is the wall of the left ventricle so thick?',
  ]) {
    await type(t('assistant.field'), question);
    await tap(t('common.send'));
    await photograph('assistant');
  }
  await back();
  await tap(t('target.title'));
  await type(t('target.field'), '1,8');
  await photograph('target');
  await back();
}

async function visitMore({ t, tap, tab, back, photograph }, suffix) {
  await tab('more');
  await photograph(`more${suffix}`);
  for (const screen of ['news', 'faq', 'downloads', 'notifications']) {
    await tap(t(`${screen}.title`));
    await photograph(`${screen}${suffix}`);
    await back();
  }
}

/** A student well into her courses, who then loses the signal. */
export async function fullTour(visitor) {
  const { t, tap, tab, type, back, scroll, photograph } = visitor;
  await photograph('sign-in');
  await visitor.signIn('Mara Lindqvist');
  await tap(t('notifications.allow'));
  await tab('courses');
  await photograph('courses');
  await tap('Health Economics');
  await photograph('course-paused');
  await back();
  await tap('Anatomy and Physiology');
  await photograph('course-fresh');
  await tap(t('notes.short'));
  await photograph('notes-empty');
  await back();
  await askAndAim(visitor);
  await readAndMark(visitor);
  await back();

  await tab('home');
  await photograph('home');
  await tap(t('search.field'));
  await type(t('search.field'), 'heart');
  await photograph('search');
  await back();
  await scroll();
  await photograph('home-lower');
  await tab('grades');
  await photograph('grades');
  await visitMore(visitor, '');
  await tap(t('news.title'));
  await tap('Five ways');
  await photograph('news-item');
  await back();
  await back();
  await tap(t('notifications.title'));
  await tap(t('notifications.quietHours'), 'switch');
  await tap('22:00');
  await photograph('quiet-hours');
  await tap(t('common.save'));
  await back();
  await tap(t('webCampus.title'));
  await photograph('web-campus');
  await tap(t('common.close'));

  await tab('mail');
  await photograph('mail');
  await visitor.goOffline();
  await tap('Your case study');
  await type(t('mail.reply'), 'Thank you! I will read it on the train tonight.');
  await tap(t('common.send'));
  await photograph('thread');
  await back();
  await tap(t('mail.new'));
  await photograph('compose');
  await tap(t('common.send'));
  await photograph('compose-refused');
  await back();
  await tab('courses');
  await tap('Anatomy and Physiology');
  await tap(/^PDF \w+ The lungs/);
  await photograph('course-offline');
  await tap(t('assistant.open'));
  await photograph('assistant-offline');
  await back();
  await back();
  for (const name of ['home', 'courses', 'grades', 'mail']) {
    await tab(name);
    await photograph(`${name}-offline`);
  }
  await visitMore(visitor, '-offline');
  await tap(t('signOut.action'));
  await photograph('sign-out');
}

/** A new student with nothing yet, on a campus that has published nothing. */
export async function emptyTour(visitor, campus) {
  const { t, tab, photograph } = visitor;
  for (const table of ['news', 'faq']) await campus.db.deleteFrom(table).execute();
  await visitor.signIn('A visitor');
  await visitor.page.getByRole('button', { name: t('common.retry') }).waitFor();
  await photograph('sign-in-refused');
  await visitor.signIn('Jonas Okafor', t('common.retry'));
  for (const name of ['home', 'courses', 'grades', 'mail']) {
    await tab(name);
    await photograph(`${name}-empty`);
  }
  await visitMore(visitor, '-empty');
}

/** A student for whom one thing after another goes wrong. */
export async function failingTour(visitor, campus) {
  const { t, page, tap, tab, type, back, photograph } = visitor;
  const { staff } = campus;
  await visitor.signIn('Jonas Okafor');
  await staff.enrol({ id: 'jonas' }, { id: 'research' });
  await page.route(`${campus.url}/files/**`, route =>
    route.fulfill({ body: 'damaged', headers: { 'access-control-allow-origin': '*' } })
  );
  await tab('courses');
  await tap('Research Methods');
  await tap(/^PDF/);
  await visitor.scroll();
  await photograph('download-failed');
  await page.unrouteAll();
  await staff.publish({ moduleId: 'research-1' }, { id: 'study-designs', title: LONG_TITLE });
  await tap(t('common.retry'));
  await tap(new RegExp(`^PDF.*${t('downloads.state.done')}$`));
  await page.getByText(t('reader.failed')).waitFor();
  await photograph('reader-failed');
  await back();
  await photograph('course-long-title');
  await tap(t('target.title'));
  await photograph('target-empty');
  await back();
  await back();

  await page.route(`${campus.url}/threads`, route => route.abort());
  await tab('mail');
  await tap(t('mail.new'));
  await type(t('compose.subject'), LONG_TITLE);
  await type(t('compose.body'), 'The booklet will not open.');
  await tap(t('common.send'));
  await page
    .getByText(t('mail.sendState.failed'))
    .first()
    .waitFor({ state: 'attached', timeout: 30_000 });
  await photograph('thread-failed');
  await back();
  await tab('home');
  await photograph('home-mail-failed');
  await tap(t('search.field'));
  await type(t('search.field'), 'nothing');
  await photograph('search-empty');
  await back();

  await visitor.goOffline();
  await tab('courses');
  await tap('Research Methods');
  await tap(t('assistant.open'));
  await photograph('not-loaded');
}
