import './src/platform/calendar-setup';
import './src/platform/zod-setup';
import { registerRootComponent } from 'expo';
import { App } from './src/app-root';
import { startNotifications } from './src/push/start';

startNotifications();
registerRootComponent(App);
