import { registerApp } from '@/app/register-app';
import { createNativeServices } from '@/native';
import { getConfiguredServerUrl } from '@/native/server-url';

registerApp(createNativeServices(getConfiguredServerUrl()));
