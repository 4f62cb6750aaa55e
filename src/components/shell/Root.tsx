import { ExpoRoot } from 'expo-router';
import { type ComponentProps, type ReactNode, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';

import { type RunningApp, RuntimeContext } from '@/hooks/useRuntime';
import { createTranslator } from '@/locales';
import { createRuntime, type Setup } from '@/store/runtime';
import { createSession } from '@/store/session.store';

import { SessionGate } from './SessionGate';

interface Props extends Setup {
  routes: ComponentProps<typeof ExpoRoot>['context'];
}

function createApp(setup: Setup): RunningApp {
  const runtime = createRuntime(setup);
  return { ...runtime, session: createSession(runtime) };
}

export function Root({ routes, ...setup }: Props): ReactNode {
  const [app] = useState(() => createApp(setup));
  const [translator] = useState(() => createTranslator(app.language));

  useEffect(() => {
    const running = new AbortController();
    app.session.start(running.signal);
    return () => running.abort();
  }, [app]);

  return (
    <RuntimeContext value={app}>
      <I18nextProvider i18n={translator}>
        <SessionGate>
          <ExpoRoot context={routes} />
        </SessionGate>
      </I18nextProvider>
    </RuntimeContext>
  );
}
