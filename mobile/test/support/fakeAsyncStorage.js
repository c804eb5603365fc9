// AsyncStorage as each platform really behaves, since the library's own mock has no limits and
// never fails. On web it is the app's own browser storage, over a fake of IndexedDB.
// `createFakeAsyncStorage(platform, { capacity })` gives its methods (without `clear`, which the
// app must never call) and these controls:
//
//   fail({ after, times })  `times` disk writes fail (default 1), once `after` more have succeeded
//   kill({ after })         the app dies once `after` more disk writes have landed; calls then
//                           reject and do nothing
//   fill(room)              leaves only `room` free (default 0)
//   failRead(key)           the next read of that key from the disk fails
//   pause()                 holds every call until the function that it returns is called
//   heal()                  ends fail, fill and failRead
//   restart()               starts the app again: the disk stays, memory and faults go
//   clone()                 another fake, freshly started on a copy of the disk
//   load(values), dump()    replace or give all that is on the disk, as { key: value }
//   writes(), used()        disk writes tried so far, and space taken
//
// One call can be several disk writes: on iOS, a value's file and the manifest.
import { createBrowserStorage } from '../../src/storage/browser/browserStorage';
import { fakeDatabase } from './fakeDatabase';

const IOS_INLINE_LENGTH = 1024;
const ANDROID_ROW_BYTES = 2 * 1024 * 1024;
const MANIFEST = 'manifest.json';

const bytesOf = (text) => Buffer.byteLength(text);
const fileOf = (key) => `file:${key}`;

// Android and web keep each value as a row. The changes of one call land together.
const rows = (check) => (disk) => {
  return {
    keys: () => disk.names(),
    get(key) {
      const value = disk.read(key, key);
      if (value !== null) check?.(value);
      return value;
    },
    set: disk.write,
    remove: (keys) => disk.write(keys.map((key) => [key, null])),
  };
};

// Follows RNCAsyncStorage.mm. The manifest holds short values, and null for those kept in files.
function manifestAndFiles(disk) {
  const manifest = new Map(JSON.parse(disk.read(MANIFEST) ?? '[]'));
  const cache = new Map();

  function attempt(name, content) {
    try {
      disk.write([[name, content]]);
      return true;
    } catch {
      return false;
    }
  }

  function removeFile(key) {
    if (manifest.get(key) !== null) return;
    attempt(fileOf(key), null);
    cache.delete(key);
  }

  function finish(changedManifest, failure) {
    const saved = !changedManifest || attempt(MANIFEST, JSON.stringify([...manifest]));
    if (failure || !saved) throw new Error(failure ?? 'Failed to write manifest file.');
  }

  return {
    keys: () => [...manifest.keys()],
    get(key) {
      if (manifest.get(key) !== null) return manifest.get(key) ?? null;
      if (cache.has(key)) return cache.get(key);
      let value = null;
      try {
        value = disk.read(fileOf(key), key);
        return value;
      } finally {
        // A file that fails to read is forgotten like a missing one. The next write of the
        // manifest, for whatever key, makes that permanent.
        if (value === null) manifest.delete(key);
        else cache.set(key, value);
      }
    },
    set(entries) {
      let changed = false;
      let failure;
      for (const [key, value] of entries) {
        if (value.length <= IOS_INLINE_LENGTH) {
          removeFile(key);
          manifest.set(key, value);
          changed = true;
          continue;
        }
        // The cache takes the value even if the file does not.
        cache.set(key, value);
        if (!attempt(fileOf(key), value)) failure = 'Failed to write value.';
        else if (manifest.get(key) !== null) {
          manifest.set(key, null);
          changed = true;
        }
      }
      finish(changed, failure);
    },
    remove(keys) {
      keys.forEach(removeFile);
      finish(keys.filter((key) => manifest.delete(key)).length > 0);
    },
  };
}

const nativeMethods = (native) => ({
  // No platform promises an order, so give an unhelpful one.
  getAllKeys: () => native.keys().reverse(),
  getItem: (key) => native.get(key),
  multiGet: (keys) => keys.map((key) => [key, native.get(key)]),
  setItem: (key, value) => native.set([[key, value]]),
  multiSet: (entries) => native.set(entries),
  removeItem: (key) => native.remove([key]),
  multiRemove: (keys) => native.remove(keys),
});

const PLATFORMS = {
  ios: {
    start: manifestAndFiles,
    methodsOver: nativeMethods,
    capacity: Infinity,
    sizeOf: bytesOf,
    // An atomic write makes a whole new file before it drops the old one.
    needsRoomForCopy: true,
    fullError: () => new Error('No space left on device'),
  },
  android: {
    start: rows((value) => {
      if (bytesOf(value) > ANDROID_ROW_BYTES) throw new Error('Row too big for CursorWindow');
    }),
    methodsOver: nativeMethods,
    capacity: 6 * 1024 * 1024,
    sizeOf: bytesOf,
    fullError: () => new Error('database or disk is full (code 13 SQLITE_FULL)'),
  },
  web: {
    start: rows(),
    methodsOver: (native) => createBrowserStorage(fakeDatabase(native), () => ({})),
    capacity: Infinity,
    sizeOf: (text) => text.length,
    // Chromium counts all that a transaction puts, and nothing that it replaces.
    needsRoomForCopy: true,
    fullError: () =>
      Object.assign(new Error(''), {
        name: 'QuotaExceededError',
      }),
  },
};

export const PLATFORM_NAMES = Object.keys(PLATFORMS);

export function createFakeAsyncStorage(platform = 'android', options = {}, files = new Map()) {
  const { start, methodsOver, sizeOf, needsRoomForCopy, fullError, ...defaults } =
    PLATFORMS[platform];
  const capacity = options.capacity ?? defaults.capacity;
  let limit, failing, unreadable, writesToLive, dead, paused, native, methods;
  let writes = 0;

  const used = () => [...files.values()].reduce((total, { size }) => total + size, 0);

  function checkAlive() {
    if (dead) throw new Error('The app was killed');
  }

  const disk = {
    names: () => [...files.keys()],
    read(name, key) {
      if (unreadable.delete(key)) throw new Error('Failed to read storage file.');
      return files.get(name)?.content ?? null;
    },
    // All of `changes` land or none does. Null content removes.
    write(changes) {
      dead ||= writesToLive === 0;
      checkAlive();
      writes += 1;
      if (failing.after-- <= 0 && failing.times-- > 0) throw new Error('disk I/O error');
      const sized = changes.map(([name, content]) => ({
        name,
        content,
        size: content === null ? 0 : sizeOf(name) + sizeOf(content),
      }));
      const freed = (name) => (needsRoomForCopy ? 0 : (files.get(name)?.size ?? 0));
      const needed = sized.reduce((total, { name, size }) => total + size - freed(name), 0);
      if (needed > 0 && used() + needed > limit) throw fullError();
      for (const file of sized) {
        if (file.content === null) files.delete(file.name);
        else files.set(file.name, file);
      }
      dead = --writesToLive === 0;
    },
  };

  const call =
    (method) =>
    async (...args) => {
      await paused;
      checkAlive();
      const result = await methods[method](...args);
      // A write can land without the app living to hear of it.
      checkAlive();
      return result;
    };

  function heal() {
    limit = capacity;
    failing = { after: 0, times: 0 };
    unreadable = new Set();
  }

  function restart() {
    heal();
    writesToLive = Infinity;
    dead = false;
    paused = undefined;
    native = start(disk);
    methods = methodsOver(native);
  }

  restart();

  return {
    getAllKeys: call('getAllKeys'),
    getItem: call('getItem'),
    multiGet: call('multiGet'),
    setItem: call('setItem'),
    multiSet: call('multiSet'),
    removeItem: call('removeItem'),
    multiRemove: call('multiRemove'),

    heal,
    restart,
    used,
    writes: () => writes,
    clone: () => createFakeAsyncStorage(platform, options, new Map(files)),
    fail({ after = 0, times = 1 } = {}) {
      failing = { after, times };
    },
    kill({ after = 0 } = {}) {
      writesToLive = after;
    },
    fill(room = 0) {
      limit = used() + room;
    },
    failRead(key) {
      unreadable.add(key);
    },
    pause() {
      let resume;
      paused = new Promise((resolve) => (resume = resolve));
      return resume;
    },
    load(values) {
      files.clear();
      restart();
      native.set(Object.entries(values));
      restart();
    },
    dump() {
      const fresh = start({ ...disk, read: (name) => files.get(name)?.content ?? null });
      return Object.fromEntries(fresh.keys().map((key) => [key, fresh.get(key)]));
    },
  };
}
