import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Bounds } from '../../core/map/bounds';
import type { RadarFrame } from '../../core/radar/radarRun';
import type { OverlayFrame } from '../../core/radar/timeline';
import type { FrameStore, OverlayImage } from '../../core/services/radarMap';
import type { Timestamp } from '../../core/time/duration';

export interface OverlayState {
  status: 'loading' | 'ready' | 'failed';
  /** The run that `frames` show while the status is "ready". */
  runTime: Timestamp;
  /** At most one per time. */
  frames: OverlayFrame[];
  /** The images of `frames`, and one that the map is still loading. */
  images: OverlayImage[];
}

/** The overlay's state. It owns the image files and deletes those that it no longer lists. */
export interface OverlayStore extends StoreApi<OverlayState> {
  addImage(png: Uint8Array<ArrayBuffer>, bounds: Bounds): OverlayImage;
  /** Replaces the frame of the same time. */
  setFrame(frame: RadarFrame, image: OverlayImage): void;
  retainFrames(predicate: (frame: OverlayFrame) => boolean): void;
}

interface OverlayStoreServices {
  frameStore: FrameStore;
  createUuid(): string;
}

export function createOverlayStore({ frameStore, createUuid }: OverlayStoreServices): OverlayStore {
  const store = createStore<OverlayState>(() => ({
    status: 'loading',
    runTime: 0,
    frames: [],
    images: [],
  }));

  function setFrames(frames: OverlayFrame[]): void {
    const usedImages = new Set(frames.map((frame) => frame.image));
    const { images } = store.getState();
    store.setState({ frames, images: images.filter((image) => usedImages.has(image)) });
    for (const image of images) {
      if (!usedImages.has(image)) frameStore.deleteImage(image.url);
    }
  }

  return {
    ...store,
    addImage(png, bounds) {
      const id = `rain-${createUuid()}`;
      const image = { id, url: frameStore.writeImage(id, png), bounds };
      store.setState(({ images }) => ({ images: [...images, image] }));
      return image;
    },
    setFrame({ time, isNowcast }, image) {
      const otherFrames = store.getState().frames.filter((frame) => frame.time !== time);
      setFrames([...otherFrames, { time, isNowcast, image }]);
    },
    retainFrames: (predicate) => setFrames(store.getState().frames.filter(predicate)),
  };
}
