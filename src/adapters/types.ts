import type { ComponentType, ReactElement, Ref } from 'react';

import type { LocationFix, Position } from '@/domain/location';
import type { MapRegion } from '@/domain/map-region';
import type { ColorScheme } from '@/theme/tokens';

/** `undetermined` means that the system will show its prompt on request. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export type Unsubscribe = () => void;

export interface PermissionAdapter {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}

export interface ViewfinderHandle {
  /** Resolves to the URI of a temporary file. */
  takePhoto(): Promise<string>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  isFlashOn: boolean;
  onReady: () => void;
  onError: (error: Error) => void;
}

export interface CameraAdapter extends PermissionAdapter {
  Viewfinder: ComponentType<ViewfinderProps>;
}

export interface LocationAdapter extends PermissionAdapter {
  getCurrentFix(): Promise<LocationFix>;
  watchFixes(onFix: (fix: LocationFix) => void): Promise<Unsubscribe>;
}

export interface MapMarker {
  id: string;
  position: Position;
  label: string;
  /** Drawn with its center on `position`. Android redraws it only when it is remounted. */
  icon: ReactElement;
  onPress?: () => void;
  onDragStart?: () => void;
  /** The marker is draggable when this is set. */
  onDragEnd?: (position: Position) => void;
}

export interface StreetMapProps {
  region: MapRegion;
  markers: MapMarker[];
  isInteractive: boolean;
  /** The height that a sheet covers, which the map's attribution must stay above. */
  bottomInset?: number;
  onPress?: (position: Position) => void;
}

/** An image in memory. Its EXIF orientation is already applied to its pixels and dimensions. */
export interface DecodedImage {
  width: number;
  height: number;
  resize(size: { width: number; height: number }): Promise<void>;
  /** Resolves to the URI of a temporary file without metadata. */
  saveJpeg(quality: number): Promise<string>;
  release(): void;
}

export interface PhotoStore {
  readTemporaryFile(uri: string): Promise<Uint8Array>;
  deleteTemporaryFile(uri: string): Promise<void>;
  /** Moves the temporary file at `uri` into permanent storage. */
  savePhoto(uri: string, fileName: string): Promise<void>;
  listPhotos(): string[];
  hasPhoto(fileName: string): boolean;
  getPhotoUri(fileName: string): string;
  appendPhoto(form: FormData, fieldName: string, fileName: string): void;
  deletePhoto(fileName: string): Promise<void>;
}

export interface TokenStore {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface CrashReporter {
  recordError(error: Error): void;
}

export interface SystemAdapter {
  watchConnection(onChange: (isConnected: boolean) => void): void;
  openSettings(): Promise<void>;
  /** Themes the keyboard and other system controls; null follows the device. */
  setColorScheme(colorScheme: ColorScheme | null): void;
}

/** What the app needs from its device. The entry point passes these to `registerApp`. */
export interface Adapters {
  apiUrl: string;
  camera: CameraAdapter;
  location: LocationAdapter;
  StreetMap: ComponentType<StreetMapProps>;
  decodeImage: (uri: string) => Promise<DecodedImage>;
  photoStore: PhotoStore;
  tokenStore: TokenStore;
  crashReporter: CrashReporter;
  system: SystemAdapter;
}
