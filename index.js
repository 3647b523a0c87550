import { registerRootComponent } from 'expo';
import { createApp } from './App';
import { appConfig } from './appConfig';
import { keepCoveredLayouts } from './navigation/coveredScreens';

keepCoveredLayouts();
registerRootComponent(createApp(appConfig));
