import { createDevice } from './device/native';
import { startApp } from './start';

startApp(createDevice());
