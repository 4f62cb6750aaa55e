import { maybeCompleteAuthSession } from 'expo-web-browser';

import { startApp } from '@/start';

import { createPreviewDevice } from './device';

// The sign-in's pop-up window ends on this page too, and only has to hand over its address.
if (location.pathname === '/signed-in') maybeCompleteAuthSession();
else startApp(createPreviewDevice());
