import '@expo/metro-runtime';

import { createNavigationContainerRef } from '@react-navigation/native';
import { registerRootComponent } from 'expo';

import { App } from '@/app/App';
import type { RouteParams } from '@/types/routes';

import { createBrowserServices } from './standIns';

import '../global.css';

const serverUrl =
  new URLSearchParams(location.search).get('server') ??
  `http://${location.hostname}:${process.env.EXPO_PUBLIC_SERVER_PORT}`;
const services = createBrowserServices(serverUrl);

// The screenshot run opens screens through this reference.
const navigationRef = createNavigationContainerRef<RouteParams>();
Object.assign(window, { navigationRef });

registerRootComponent(() => <App services={services} navigationRef={navigationRef} />);
