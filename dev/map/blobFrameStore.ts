import type { FrameStore } from '../../core/services/radarMap';

export function createBlobFrameStore(): FrameStore {
  const urls = new Set<string>();

  function writeImage(_id: string, png: Uint8Array<ArrayBuffer>): string {
    const url = URL.createObjectURL(new Blob([png], { type: 'image/png' }));
    urls.add(url);
    return url;
  }

  function deleteImage(url: string): void {
    URL.revokeObjectURL(url);
    urls.delete(url);
  }

  return { writeImage, deleteImage, deleteAllImages: () => urls.forEach(deleteImage) };
}
