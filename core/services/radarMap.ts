import type { Language } from '../i18n/locale';
import type { Bounds } from '../map/bounds';
import type { Camera } from '../map/camera';
import type { Coordinates } from '../places/coordinates';

export interface MapColors {
  land: string;
  urbanArea: string;
  water: string;
  shoreline: string;
  road: string;
  border: string;
  /** Translucent; covers the area outside radar range. */
  coverageMask: string;
  label: string;
  secondaryLabel: string;
  labelHalo: string;
  marker: string;
  markerOutline: string;
}

export interface MapMarker extends Coordinates {
  label: string;
}

/** A PNG in Web Mercator. Its `url` and `bounds` never change for one `id`. */
export interface OverlayImage {
  id: string;
  url: string;
  bounds: Bounds;
}

export interface RadarMapProps {
  colors: MapColors;
  language: Language;
  /** The map starts here, and moves here whenever it receives a new object. */
  targetCamera: Camera;
  cameraAnimationMs: number;
  marker: MapMarker;
  /** All images stay mounted, so that changing `visibleImageId` loads nothing. */
  images: readonly OverlayImage[];
  visibleImageId: string | null;
  /** Called when a movement has ended. */
  onCameraChange(camera: Camera): void;
}

/** Holds rendered radar frames where the map can load them. */
export interface FrameStore {
  /** Returns the URL of the stored image. */
  writeImage(id: string, png: Uint8Array<ArrayBuffer>): string;
  /** Does nothing for an image that no longer exists. */
  deleteImage(url: string): void;
  /** Includes the images of earlier processes. */
  deleteAllImages(): void;
}
