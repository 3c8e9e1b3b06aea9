import '@expo/metro-runtime';
import './preview.css';

import { setWasmUrl } from '@lottiefiles/dotlottie-react';
import lottieWasm from '@lottiefiles/dotlottie-web/dist/dotlottie-player.wasm';
import { Asset } from 'expo-asset';

import { registerApp } from '@/app/register-app';

import { DEV_SERVER_URL } from '../server-url';
import { createBrowserServices } from './services';

// By default, Lottie's browser renderer downloads its WebAssembly module from a CDN.
setWasmUrl(Asset.fromModule(lottieWasm).uri);

registerApp(createBrowserServices(localStorage.getItem('murmo.serverUrl') ?? DEV_SERVER_URL));
