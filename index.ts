import './global.css';

import { nativeAdapters } from '@/adapters/native';
import { registerApp } from '@/register-app';

registerApp(nativeAdapters);
