import { Directory, File, Paths } from 'expo-file-system';
import type { FrameStore } from '../../core/services/radarMap';

/** Frames are files because MapLibre's `ImageSource` cannot load a `data:` URL on Android. */
export function createFileFrameStore(): FrameStore {
  let isFirstWrite = true;

  function prepareDirectory(): Directory {
    const directory = new Directory(Paths.cache, 'radar-frames');
    // A process that the system ended has left its frames behind.
    if (isFirstWrite && directory.exists) directory.delete();
    isFirstWrite = false;
    // The system may clear the cache at any time.
    directory.create({ idempotent: true });
    return directory;
  }

  return {
    writeImage(id, png) {
      const file = new File(prepareDirectory(), `${id}.png`);
      file.write(png);
      return file.uri;
    },
    deleteImage(url) {
      const file = new File(url);
      if (file.exists) file.delete();
    },
  };
}
