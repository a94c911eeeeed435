import { Directory, File, Paths } from 'expo-file-system';
import type { FrameStore } from '../../core/services/radarMap';

function getFrameDirectory(): Directory {
  return new Directory(Paths.cache, 'radar-frames');
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Frames are files because MapLibre's `ImageSource` cannot load a `data:` URL on Android. */
export function createFileFrameStore(): FrameStore {
  let isFirstWrite = true;

  function writeImage(id: string, png: Uint8Array): string {
    const directory = getFrameDirectory();
    // A process that the system ended has left its frames behind.
    if (isFirstWrite) deleteIfPresent(directory);
    isFirstWrite = false;
    // The system may clear the cache at any time.
    directory.create({ idempotent: true });
    const file = new File(directory, `${id}.png`);
    file.write(png);
    return file.uri;
  }

  return {
    writeImage,
    deleteImage: (url) => deleteIfPresent(new File(url)),
    deleteAllImages: () => deleteIfPresent(getFrameDirectory()),
  };
}
