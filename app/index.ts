import { registerRootComponent } from 'expo';
import { createApp } from './src/create-app';
import { nativePlatform } from './src/platform/native/index';

registerRootComponent(createApp(nativePlatform));
