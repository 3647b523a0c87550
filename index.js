import { registerRootComponent } from 'expo';
import { createApp } from './App';
import { appConfig } from './appConfig';

registerRootComponent(createApp(appConfig));
