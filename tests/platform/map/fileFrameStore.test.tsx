import { expect, it } from '@jest/globals';
import { File } from 'expo-file-system';
import { createFileFrameStore } from '../../../platform/map/fileFrameStore';

const PNG_BYTES = Uint8Array.of(137, 80, 78, 71);

function createStoreWithImage() {
  const store = createFileFrameStore();
  return { store, url: store.writeImage('first', PNG_BYTES) };
}

it('returns a file URL in the cache directory', () => {
  expect(createStoreWithImage().url).toBe('file:///mock/cache/radar-frames/first.png');
});

it('writes the bytes unchanged', () => {
  expect([...new File(createStoreWithImage().url).bytesSync()]).toEqual([137, 80, 78, 71]);
});

it('keeps earlier images of the same process', () => {
  const { store, url } = createStoreWithImage();
  store.writeImage('second', PNG_BYTES);
  expect(new File(url).exists).toBe(true);
});

it('deletes the images of an earlier process on the first write', () => {
  const { url } = createStoreWithImage();
  createFileFrameStore().writeImage('second', PNG_BYTES);
  expect(new File(url).exists).toBe(false);
});

it('deletes one image', () => {
  const { store, url } = createStoreWithImage();
  store.deleteImage(url);
  expect(new File(url).exists).toBe(false);
});

it('deletes all images, also those of an earlier process', () => {
  const { url } = createStoreWithImage();
  createFileFrameStore().deleteAllImages();
  expect(new File(url).exists).toBe(false);
});

it('ignores the deletion of a missing image', () => {
  const { store, url } = createStoreWithImage();
  store.deleteAllImages();
  expect(() => store.deleteImage(url)).not.toThrow();
});
