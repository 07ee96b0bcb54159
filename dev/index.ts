/* eslint-disable @typescript-eslint/no-require-imports -- importing the phone's modules crashes a browser. */
import { Platform } from 'react-native';
import { registerApp } from '../registerApp';
import type * as phone from './app/phoneServices';
import type * as preview from './app/previewServices';

if (Platform.OS === 'web') {
  registerApp((require('./app/previewServices') as typeof preview).createPreviewServices());
} else {
  registerApp((require('./app/phoneServices') as typeof phone).createPhoneServices());
}
