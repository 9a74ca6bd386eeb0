import ReactNativeBlobUtil from 'react-native-blob-util';
import BootSplash from 'react-native-bootsplash';
import { launchImageLibrary } from 'react-native-image-picker';
import Share from 'react-native-share';
import type { DeviceServices } from '../device';
import { cardCapture } from './cardCapture';
import { createFileSharing } from './fileSharing';
import { keychainTokenStore } from './keychainTokenStore';
import { pickPhoto } from './pickPhoto';

export const nativeDevice: DeviceServices = {
  tokenStore: keychainTokenStore,
  files: createFileSharing(ReactNativeBlobUtil.fs, Share.open),
  cardCapture,
  pickPhoto: () => pickPhoto(launchImageLibrary),
  hideSplash: () => BootSplash.hide({ fade: true }),
};
