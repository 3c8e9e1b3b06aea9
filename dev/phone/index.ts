import { registerApp } from '@/app/register-app';
import { createNativeServices } from '@/native';

import { DEV_SERVER_URL } from '../server-url';

registerApp(createNativeServices(DEV_SERVER_URL));
