import type { FrameStore } from '../../core/services/radarMap';

interface MemoryFrameStore extends FrameStore {
  /** The stored PNG files by URL. */
  images: ReadonlyMap<string, Uint8Array>;
}

export function createMemoryFrameStore(): MemoryFrameStore {
  const images = new Map<string, Uint8Array>();
  return {
    images,
    writeImage(id, png) {
      const url = `memory://${id}.png`;
      images.set(url, png);
      return url;
    },
    deleteImage(url) {
      images.delete(url);
    },
    deleteAllImages: () => images.clear(),
  };
}
