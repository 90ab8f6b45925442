import './src/platform/calendar-setup';
import './src/platform/plurals-setup';
import './src/platform/zod-setup';
import { registerRootComponent } from 'expo';
import { App } from './src/app-root';
import { keepAppOnDevice } from './src/platform/app-updates';
import { makeRoomForKeyboard } from './src/platform/keyboard-room';
import { startNotifications } from './src/push/start';

keepAppOnDevice();
makeRoomForKeyboard();
startNotifications();
registerRootComponent(App);
