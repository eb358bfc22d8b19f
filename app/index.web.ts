import './src/platform/browser/strict-policy';
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createApp } from './src/create-app';
import { browserPlatform } from './src/platform/browser/index';
import { NeedsHttps } from './src/platform/browser/needs-https';

registerRootComponent(isSecureContext ? createApp(browserPlatform) : NeedsHttps);

// Only the production build has a service worker. The bundler's server would be shadowed by one.
if (!__DEV__ && 'serviceWorker' in navigator)
  void navigator.serviceWorker.register('/service-worker.js');
