import '../global.css';

import { Platform } from 'react-native';

import { registerApp } from '@/register-app';

import { createBrowserAdapters } from './adapters/browser-adapters';
import { createExpoGoAdapters } from './adapters/expo-go-adapters';

registerApp(Platform.OS === 'web' ? createBrowserAdapters() : createExpoGoAdapters());
