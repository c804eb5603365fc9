// expo-file-system, expo-sharing and expo-document-picker over one map of address → text. They
// refuse what the native modules refuse. `disk` gives the current createDisk().

export function createDisk() {
  return {
    files: new Map(),
    // What the next writes do: 'fail' (part lands, then an error) or 'cut' (part lands, silently).
    writeFault: null,
    deleteFails: false,
    readFails: false,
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

  function remove(entry, paths) {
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
      return disk().files.has(this.uri);
    }
    get size() {
      return disk().picked?.size ?? Buffer.byteLength(this.textSync());
    }
    create({ intermediates, overwrite } = {}) {
      if (this.exists && !overwrite) throw new Error('Unable to create: it already exists');
      if (!intermediates) throw new Error('Unable to create: its folder may not exist');
      disk().files.set(this.uri, '');
    }
    write(text) {
      const { files, writeFault } = disk();
      files.set(this.uri, writeFault ? text.slice(0, text.length / 2) : text);
      if (writeFault === 'fail') throw new Error('No space left on device');
    }
    textSync() {
      if (!this.exists) throw new Error('No such file');
      if (disk().readFails) throw new Error('Unable to read');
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

export const fakeDocumentPicker = (disk) => ({
  async getDocumentAsync() {
    const { files, picked } = disk();
    if (!picked) return { canceled: true, assets: null };
    const uri = 'file:///cache/DocumentPicker/copy.json';
    files.set(uri, picked.text);
    return { canceled: false, assets: [{ uri }] };
  },
});
