// expo-file-system, expo-sharing and expo-document-picker over one map of address → text. They
// refuse what the native modules refuse. `disk` gives the current createDisk().

// Where she keeps the file that she picks. Android's picker grants writing and deleting too.
export const HER_FILE = {
  android: 'content://com.android.externalstorage.documents/document/primary%3ADownload%2Fb.json',
  ios: 'file:///iCloud/b.json',
};

export function createDisk() {
  return {
    files: new Map(),
    // What the next writes do: 'fail' (part lands, then an error) or 'cut' (part lands, silently).
    writeFault: null,
    deleteFails: false,
    readFails: false,
    // Every address that was read or copied whole.
    read: [],
    // Expo Go gives a project its own cache and documents, and bars the rest of its data.
    inExpoGo: false,
    // Files handed to the share sheet, and what the picker returns: { text, size? }, or a cancel.
    shared: [],
    picked: null,
    // While set, the share sheet stays open until this promise resolves.
    sheetClosed: null,
    sharing: false,
  };
}

export function fakeFileSystem(disk) {
  const join = (parts) => parts.map((part) => part.uri ?? part).join('/');
  const inside = (uri) => [...disk().files.keys()].filter((path) => path.startsWith(`${uri}/`));

  // As checkPermission in FileSystemPath.kt, which lets any content:// address through.
  const isAllowed = (uri) =>
    !disk().inExpoGo || /^(content:|file:\/\/\/(cache|document)\/)/.test(uri);

  function checkAllowed(uri, permission) {
    if (!isAllowed(uri))
      throw new Error(`Missing '${permission}' permission for accessing the file.`);
  }

  function remove(entry, paths) {
    checkAllowed(entry.uri, 'WRITE');
    if (!entry.exists) throw new Error('Unable to delete: path does not exist');
    if (disk().deleteFails) throw new Error('Unable to delete');
    paths.forEach((path) => disk().files.delete(path));
  }

  class File {
    constructor(...parts) {
      this.uri = join(parts);
    }
    get name() {
      return this.uri.split('/').at(-1);
    }
    get exists() {
      return isAllowed(this.uri) && disk().files.has(this.uri);
    }
    get size() {
      const { files, picked } = disk();
      return files.has(this.uri) ? (picked?.size ?? Buffer.byteLength(files.get(this.uri))) : null;
    }
    create({ intermediates, overwrite } = {}) {
      if (this.exists && !overwrite) throw new Error('Unable to create: it already exists');
      if (!intermediates) throw new Error('Unable to create: its folder may not exist');
      disk().files.set(this.uri, '');
    }
    write(text) {
      checkAllowed(this.uri, 'WRITE');
      const { files, writeFault } = disk();
      files.set(this.uri, writeFault ? text.slice(0, text.length / 2) : text);
      if (writeFault === 'fail') throw new Error('No space left on device');
    }
    textSync() {
      checkAllowed(this.uri, 'READ');
      if (!this.exists) throw new Error('No such file');
      if (disk().readFails) throw new Error('Unable to read');
      disk().read.push(this.uri);
      return disk().files.get(this.uri);
    }
    text() {
      return Promise.resolve().then(() => this.textSync());
    }
    rename(name) {
      const uri = this.uri.replace(/[^/]+$/, name);
      if (disk().files.has(uri)) throw new Error('Unable to rename: it already exists');
      disk().files.set(uri, disk().files.get(this.uri));
      disk().files.delete(this.uri);
      this.uri = uri;
    }
    delete() {
      remove(this, [this.uri]);
    }
  }

  class Directory {
    constructor(...parts) {
      this.uri = join(parts);
    }
    get exists() {
      return inside(this.uri).length > 0;
    }
    list() {
      if (!this.exists) throw new Error('No such folder');
      return inside(this.uri).map((uri) => new File(uri));
    }
    delete() {
      remove(this, inside(this.uri));
    }
  }

  const Paths = {
    document: new Directory('file:///document'),
    cache: new Directory('file:///cache'),
  };
  return { File, Directory, Paths };
}

export const fakeSharing = (disk, platform) => ({
  async shareAsync(uri, options) {
    const state = disk();
    if (platform === 'android' && state.sharing) {
      throw new Error('Another share request is being processed now.');
    }
    if (!state.files.has(uri)) throw new Error('Not allowed to read file under given URL.');
    state.shared.push({ uri, text: state.files.get(uri), ...options });
    state.sharing = true;
    await state.sheetClosed;
    state.sharing = false;
  },
});

// Follows DocumentPickerModule.kt and .swift.
export const fakeDocumentPicker = (disk, platform) => ({
  async getDocumentAsync({ copyToCacheDirectory = true } = {}) {
    const { files, picked, read, inExpoGo } = disk();
    if (!picked) return { canceled: true, assets: null };
    let uri = HER_FILE[platform];
    files.set(uri, picked.text);

    function copyTo(folder) {
      read.push(uri);
      uri = `file:///${folder}/copy.json`;
      files.set(uri, picked.text);
    }

    // iOS itself makes a copy first, in a folder that it clears.
    if (platform === 'ios') copyTo('tmp/Inbox');
    // Android's picker uses the cache of the whole app, not the project's.
    const cache = platform === 'android' && inExpoGo ? 'expo-go/cache' : 'cache';
    if (copyToCacheDirectory) copyTo(`${cache}/DocumentPicker`);
    return { canceled: false, assets: [{ uri }] };
  },
});
