// expo-file-system over a real folder, after its Swift and Kotlin sources.
import fs from "node:fs";
import path from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";

export function fakeFileSystem(root) {
  const state = {
    /** Android's content:// addresses and the files behind them. */
    content: new Map(),
    roomLeft: Infinity,
    openHandles: 0,
    /** Runs once a move has deleted its target, and before it renames. */
    onTargetDeleted: () => {},
  };
  const isContent = (uri) => uri.startsWith("content://");

  function spend(bytes) {
    if (bytes > state.roomLeft) throw new Error("No space left on device");
    state.roomLeft -= bytes;
  }

  class Entry {
    constructor(first, ...names) {
      const url = new URL(first.uri ?? first);
      const escaped = names.map((name) => name.replace(/[%?#]/g, encodeURIComponent));
      url.pathname = path.posix.join(
        url.pathname,
        ...escaped,
        this instanceof Directory ? "/" : "",
      );
      // The library leaves these unescaped, and Java's URI class refuses them.
      if (/[[\]|^]/.test(url.href)) throw new Error("Illegal character in path");
      this.uri = url.href;
    }
    get path() {
      return isContent(this.uri) ? state.content.get(this.uri) : fileURLToPath(this.uri);
    }
    get exists() {
      return fs.existsSync(this.path);
    }
    get name() {
      return path.basename(this.path);
    }
    get parentDirectory() {
      return new Directory(this, "..");
    }
    delete() {
      fs.rmSync(this.path, { recursive: true });
    }
  }

  class Directory extends Entry {
    create({ intermediates, idempotent } = {}) {
      if (this.exists && !idempotent) throw new Error("It already exists");
      if (!this.exists) fs.mkdirSync(this.path, { recursive: intermediates });
    }
    list() {
      return fs
        .readdirSync(this.path, { withFileTypes: true })
        .map((entry) => new (entry.isDirectory() ? Directory : File)(this, entry.name));
    }
  }

  class File extends Entry {
    get size() {
      return fs.statSync(this.path).size;
    }
    create() {
      fs.writeFileSync(this.path, "", { flag: "wx" });
    }
    async bytes() {
      return new Uint8Array(fs.readFileSync(this.path));
    }
    async copy(target) {
      fs.copyFileSync(this.path, target.path, fs.constants.COPYFILE_EXCL);
      spend(this.size);
    }
    async move(target, options) {
      this.moveSync(target, options);
    }
    moveSync(target, { overwrite } = {}) {
      if (target.exists) {
        if (!overwrite) throw new Error("The destination already exists");
        target.delete();
        state.onTargetDeleted();
      }
      fs.renameSync(this.path, target.path);
      this.uri = target.uri;
    }
    open(mode) {
      // iOS opens only files that exist, in any mode.
      const descriptor = fs.openSync(this.path, mode === "r" ? "r" : "r+");
      state.openHandles++;
      return {
        offset: mode === "wa" ? this.size : 0,
        readBytes(length) {
          const bytes = new Uint8Array(length);
          const count = fs.readSync(descriptor, bytes, 0, length, this.offset);
          this.offset += count;
          return bytes.slice(0, count);
        },
        writeBytes(bytes) {
          const fitting = Math.min(bytes.length, state.roomLeft);
          this.offset += fs.writeSync(descriptor, bytes, 0, fitting, this.offset);
          spend(bytes.length);
        },
        close() {
          fs.closeSync(descriptor);
          state.openHandles--;
        },
      };
    }
  }

  const folder = (name) => {
    const directory = new Directory(pathToFileURL(root).href, name);
    directory.create({ idempotent: true });
    return directory;
  };
  const Paths = { document: folder("Documents"), cache: folder("Caches"), availableDiskSpace: 8e9 };
  return { state, library: { Directory, File, Paths, FileMode: { ReadOnly: "r", Append: "wa" } } };
}
