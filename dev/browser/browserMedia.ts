import { getFileName, joinPath } from '@glowsmith/engine/files/paths';
import { createId } from '@glowsmith/engine/project/primitives';

import type { AudioPlayback } from '~/services/AudioPlayback';
import type { FilePicker, PickedFile } from '~/services/FilePicker';
import type { FileSharing } from '~/services/FileSharing';

import type { BrowserFileSystem } from './BrowserFileSystem';
import { CACHE_DIRECTORY } from './storageLayout';

function chooseFiles(accept: string, multiple: boolean): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept, multiple });
  return new Promise((resolve) => {
    input.onchange = () => resolve([...(input.files ?? [])]);
    input.oncancel = () => resolve([]);
    input.click();
  });
}

export function createBrowserFilePicker(fileSystem: BrowserFileSystem): FilePicker {
  async function copyToCache(file: File): Promise<PickedFile> {
    const path = joinPath(CACHE_DIRECTORY, createId());
    // A File only refers to the original, which may change or disappear.
    await fileSystem.writeBlob(path, new Blob([await file.arrayBuffer()]));
    return { name: file.name, sizeBytes: file.size, path };
  }
  const pickFiles = async (accept: string, multiple: boolean): Promise<PickedFile[]> =>
    Promise.all((await chooseFiles(accept, multiple)).map(copyToCache));
  return {
    pickImages: ({ allowsMultiple }) => pickFiles('image/*', allowsMultiple),
    pickDocuments: ({ allowsMultiple }) => pickFiles('', allowsMultiple),
  };
}

/** A download stands in for the share sheet. */
export function createBrowserSharing(fileSystem: BrowserFileSystem): FileSharing {
  return {
    async shareFile(path, type) {
      const href = URL.createObjectURL(new Blob([fileSystem.getBlob(path)], { type }));
      Object.assign(document.createElement('a'), { href, download: getFileName(path) }).click();
    },
  };
}

export function createBrowserAudio(fileSystem: BrowserFileSystem): AudioPlayback {
  return {
    // Like iOS, so that the preview exercises the conversion.
    canPlayOgg: false,
    async playFile(path, onStatus) {
      const audio = new Audio(URL.createObjectURL(fileSystem.getBlob(path)));
      audio.ontimeupdate = () =>
        onStatus?.({
          positionSeconds: audio.currentTime,
          durationSeconds: audio.duration,
          hasFinished: audio.ended,
        });
      await audio.play();
      return {
        stop() {
          audio.ontimeupdate = null;
          audio.pause();
          URL.revokeObjectURL(audio.src);
        },
      };
    },
  };
}
