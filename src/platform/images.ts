import type { ComponentType } from 'react';
import type { ImageStyle, StyleProp } from 'react-native';
import type { LocalFile } from './files';

/** A photo in the app's own storage. It is serializable and survives restarts until deleted. */
export interface Photo {
  id: string;
  mimeType: string;
  byteCount: number;
}

export type PhotoSource = 'camera' | 'library';

export type PickPhotosResult =
  { status: 'picked'; photos: Photo[] } | { status: 'cancelled' | 'denied' | 'unavailable' };

export interface ImagePicker {
  pickPhotos(request: { source: PhotoSource; maximumCount: number }): Promise<PickPhotosResult>;
  /** Resolve the file before each use: on iOS the app's directory moves with every update. */
  getPhotoFile(photo: Photo): Promise<LocalFile>;
  deletePhoto(photo: Photo): Promise<void>;
}

export interface AuthenticatedImageProps {
  url: string;
  headers: Record<string, string>;
  accessibilityLabel: string;
  resizeMode: 'cover' | 'contain';
  style: StyleProp<ImageStyle>;
  onError?(): void;
}

export type AuthenticatedImage = ComponentType<AuthenticatedImageProps>;
