import './src/platform/calendar-setup';
import './src/platform/zod-setup';
import { registerRootComponent } from 'expo';
import { App } from './src/app-root';

registerRootComponent(App);
