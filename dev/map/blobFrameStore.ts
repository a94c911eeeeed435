import type { FrameStore } from '../../core/services/radarMap';

export function createBlobFrameStore(): FrameStore {
  return {
    writeImage: (_id, png) => URL.createObjectURL(new Blob([png], { type: 'image/png' })),
    deleteImage: (url) => URL.revokeObjectURL(url),
  };
}
