import type { ComponentType } from 'react';

import type { Appearance } from '../domain/settings';
import type { Cast } from './cast';
import type { Clipboard } from './clipboard';
import type { DatabaseDriver } from './databaseDriver';
import type { DatePickerProps } from './datePicker';
import type { DocumentPicker } from './documentPicker';
import type { FileSystem } from './fileSystem';
import type { Graphics } from './graphics';
import type { Keychain } from './keychain';
import type { KeyValueStorage } from './keyValueStorage';
import type { MapViewProps } from './mapView';
import type { Network } from './network';
import type { PhotoLibrary } from './photoLibrary';
import type { ShareSheet } from './shareSheet';
import type { StaticServer } from './staticServer';
import type { VideoViewProps } from './videoView';
import type { ViewCapture } from './viewCapture';
import type { WakeLock } from './wakeLock';

/** The device capabilities that services use. */
export interface DeviceAdapters {
  cast: Cast;
  clipboard: Clipboard;
  databaseDriver: DatabaseDriver;
  documentPicker: DocumentPicker;
  fileSystem: FileSystem;
  graphics: Graphics;
  keychain: Keychain;
  network: Network;
  photoLibrary: PhotoLibrary;
  shareSheet: ShareSheet;
  staticServer: StaticServer;
  storage: KeyValueStorage;
  viewCapture: ViewCapture;
  wakeLock: WakeLock;
}

export interface PlatformViews {
  DatePicker: ComponentType<DatePickerProps>;
  MapView: ComponentType<MapViewProps>;
  VideoView: ComponentType<VideoViewProps>;
}

/** Everything that the entry point hands to `App`. */
export interface PlatformAdapters extends DeviceAdapters {
  /** Themes what the system draws in the app, such as its dialogs and scroll indicators. */
  setAppearance: (appearance: Appearance) => void;
  views: PlatformViews;
}
