import type * as ExpoFileSystem from "expo-file-system";
import type { Directory, File } from "expo-file-system";

export type FileSystemLibrary = Pick<
  typeof ExpoFileSystem,
  "Directory" | "File" | "FileMode" | "Paths"
>;

/** The app's folders on the phone. */
export interface Disk extends FileSystemLibrary {
  /** Holds the database and the image copies. */
  library: Directory;
  /** A name for a temporary file. The next launch removes it if its user does not. */
  scratchFile(): File;
}

/** Where expo-image-manipulator saves its results. */
const MANIPULATOR_FOLDER = "ImageManipulator";

/** Creates the app's folders, and clears what an interrupted launch left in the temporary ones. */
export function openDisk(fileSystem: FileSystemLibrary, uuid: () => string): Disk {
  const { Directory, File, FileMode, Paths } = fileSystem;
  const library = new Directory(Paths.document, "library");
  // Not in the cache, which the system may empty in the middle of a restore.
  const scratch = new Directory(library, ".scratch");
  removeIfPresent(scratch);
  removeIfPresent(new Directory(Paths.cache, MANIPULATOR_FOLDER));
  ensureFolder(scratch);
  return {
    Directory,
    File,
    FileMode,
    Paths,
    library,
    scratchFile: () => new File(scratch, uuid()),
  };
}

export function ensureFolder(folder: Directory): Directory {
  folder.create({ intermediates: true, idempotent: true });
  return folder;
}

export function entriesOf(folder: Directory): (Directory | File)[] {
  return folder.exists ? folder.list() : [];
}

export function removeIfPresent(entry: Directory | File): void {
  if (entry.exists) entry.delete();
}

export async function withScratchFile<T>(disk: Disk, work: (file: File) => Promise<T>): Promise<T> {
  const { uri } = disk.scratchFile();
  try {
    return await work(new disk.File(uri));
  } finally {
    // A moved `File` points at its new place, so it is looked up afresh.
    removeIfPresent(new disk.File(uri));
  }
}

/** Uses a handle: on a full disk, `File.write` can stop short on Android without an error. */
export function appendBytes(disk: Disk, file: File, bytes: Uint8Array): void {
  const handle = file.open(disk.FileMode.Append);
  try {
    handle.writeBytes(bytes);
  } finally {
    handle.close();
  }
}
