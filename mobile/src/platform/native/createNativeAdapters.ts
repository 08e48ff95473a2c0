import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Appearance, Platform } from 'react-native';

import type { PlatformAdapters } from '../adapters';
import { AndroidDatePicker } from './AndroidDatePicker';
import { IosDatePicker } from './IosDatePicker';
import { nativeCast } from './nativeCast';
import { nativeClipboard } from './nativeClipboard';
import { createNativeDatabaseDriver } from './nativeDatabaseDriver';
import { nativeDocumentPicker } from './nativeDocumentPicker';
import { nativeFileSystem } from './nativeFileSystem';
import { createNativeGraphics } from './nativeGraphics';
import { createNativeKeychain } from './nativeKeychain';
import { NativeMapView } from './NativeMapView';
import { createNativeNetwork } from './nativeNetwork';
import { nativeShareSheet } from './nativeShareSheet';
import { nativeStaticServer } from './nativeStaticServer';
import { NativeVideoView } from './NativeVideoView';
import { nativeViewCapture } from './nativeViewCapture';
import { createNativeWakeLock } from './nativeWakeLock';
import { createAndroidPhotoLibrary } from './photoLibrary/androidPhotoLibrary';
import { iosPhotoLibrary } from './photoLibrary/iosPhotoLibrary';

export function createNativeAdapters(): PlatformAdapters {
  const storage = createAsyncStorage('wayprint');

  return {
    cast: nativeCast,
    clipboard: nativeClipboard,
    databaseDriver: createNativeDatabaseDriver(),
    documentPicker: nativeDocumentPicker,
    fileSystem: nativeFileSystem,
    graphics: createNativeGraphics(),
    keychain: createNativeKeychain(storage),
    network: createNativeNetwork(),
    photoLibrary: Platform.OS === 'ios' ? iosPhotoLibrary : createAndroidPhotoLibrary(storage),
    setAppearance: appearance =>
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
    shareSheet: nativeShareSheet,
    staticServer: nativeStaticServer,
    storage,
    viewCapture: nativeViewCapture,
    wakeLock: createNativeWakeLock(),
    views: {
      DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
      MapView: NativeMapView,
      VideoView: NativeVideoView,
    },
  };
}
