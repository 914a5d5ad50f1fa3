// The app's development entry point: the real services, plus the local push channel.
import { createApp } from '@upwell/app/App';
import { createServices } from '@upwell/app/src/services/createServices';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { createLocalPushChannel } from './localPushChannel';

// A browser sends the session cookie only to the site that served the page, which is localhost.
const apiUrl = Platform.select({
  web: process.env.EXPO_PUBLIC_BROWSER_API_URL,
  native: process.env.EXPO_PUBLIC_API_URL,
});
if (!apiUrl) throw new Error('The API URL is not set. Start this project with `npm run dev`.');

const services = createServices(apiUrl);
const pushChannel = createLocalPushChannel(services.realtime);
registerRootComponent(createApp({ ...services, pushChannel }));
