import { maybeCompleteAuthSession } from 'expo-web-browser';

import { startApp } from '@/start';

import { createPreviewDevice } from './device';

// Makes text fields look and grow as they do on a phone.
document.head.appendChild(document.createElement('style')).textContent =
  'input, textarea { outline: none } textarea { field-sizing: content }';

// The sign-in's pop-up window ends on this page too, and only has to hand over its address.
if (location.pathname === '/signed-in') maybeCompleteAuthSession();
else startApp(createPreviewDevice());
