import { createHash } from 'node:crypto';
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { fileURLToPath } from 'node:url';

// Both mocks use real files, and follow the Android and iOS sources of the libraries.

export const device = {
  platform: 'android',
  freeSpaceBytes: 2 ** 34,
  openHandleCount: 0,
  largestWriteLength: 0,
};

function describeFile(path) {
  const status = fs.statSync(path);
  // iOS reports 64 bytes for a directory, and Android's `stat` truncates to seconds.
  const size = status.isDirectory() ? 64 : status.size;
  return {
    size,
    mtime: new Date(Math.floor(status.mtimeMs / 1000) * 1000),
    isDirectory: () => status.isDirectory(),
  };
}

function refuseExistingOnIos(path) {
  if (device.platform === 'ios' && fs.existsSync(path))
    throw new Error('An item with the same name already exists');
}

export const reactNativeFsMock = {
  CachesDirectoryPath: tmpdir(),
  hash: async (path, algorithm) =>
    createHash(algorithm).update(fs.readFileSync(path)).digest('hex'),
  exists: async (path) => fs.existsSync(path),
  stat: async (path) => describeFile(path),
  readDir: async (path) =>
    fs.readdirSync(path).map((name) => ({ name, ...describeFile(`${path}/${name}`) })),
  mkdir: async (path) => void fs.mkdirSync(path, { recursive: true }),
  unlink: async (path) => fs.rmSync(path, { recursive: true }),
  getFSInfo: async () => ({ freeSpace: device.freeSpaceBytes }),
  async moveFile(sourcePath, destinationPath) {
    refuseExistingOnIos(destinationPath);
    fs.renameSync(sourcePath, destinationPath);
  },
  async copyFile(sourcePath, destinationPath) {
    refuseExistingOnIos(destinationPath);
    fs.copyFileSync(sourcePath, destinationPath);
  },
};

class File {
  constructor(uri) {
    // Android parses the string with java.net.URI, which rejects these characters unescaped.
    if (/[ "<>[\]^`{|}]/.test(uri)) throw new Error(`Illegal character in path: ${uri}`);
    this.path = fileURLToPath(uri);
  }

  async text() {
    return fs.readFileSync(this.path, 'utf8');
  }

  async bytes() {
    return new Uint8Array(fs.readFileSync(this.path));
  }

  write(content, { append }) {
    device.largestWriteLength = Math.max(device.largestWriteLength, content.length);
    if (content.length > device.freeSpaceBytes) throw new Error('Le volume est plein.');
    fs.writeFileSync(this.path, content, { flag: append ? 'a' : 'w' });
  }

  open() {
    const bytes = new Uint8Array(fs.readFileSync(this.path));
    device.openHandleCount += 1;
    return {
      offset: 0,
      readBytes(length) {
        return bytes.slice(this.offset, this.offset + length);
      },
      close: () => (device.openHandleCount -= 1),
    };
  }
}

export const expoFileSystemMock = { File, FileMode: { ReadOnly: 'r' } };
