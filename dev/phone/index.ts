import { Alert } from 'react-native';

import { createDevice } from '@/device/native';
import { startApp } from '@/start';

import { pollForPushes } from '../stand-ins/scripted-push';

const push = pollForPushes(({ title, message, tap }) =>
  Alert.alert(title, message, [{ text: 'Dismiss' }, { text: 'Open', onPress: tap }])
);

startApp({ ...createDevice(), push });
