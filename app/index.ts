import { registerRootComponent } from 'expo';
import { createApp } from './App';
import { createServices } from './src/services/createServices';
import { getServerUrl } from './src/services/serverUrl';

registerRootComponent(createApp(createServices(getServerUrl())));
