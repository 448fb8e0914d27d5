// Times are UTC milliseconds. Items are the engine's `Item`.

export type ScreenshotStatus =
  | "pending"
  | "processing"
  | "processed"
  | "noText"
  | "failed"
  | "deletedFromAlbum";

export type FailureCause = "unavailable" | "notAnImage" | "tooLarge" | "recognition";

/** The app's own copy of a screenshot. Paths are relative, since iOS moves the app's folder. */
export interface ImageCopy {
  path: string;
  thumbnailPath: string;
  width: number;
  height: number;
  byteSize: number;
  /** SHA-256 of the file, in hex. */
  checksum: string;
}

export interface Screenshot {
  id: string;
  /** The photo's id in this device's album. Null after a restore, until the photo is matched. */
  assetId: string | null;
  inAlbum: boolean;
  fileName: string;
  capturedAt: number;
  importedAt: number;
  status: ScreenshotStatus;
  failure: FailureCause | null;
  reviewed: boolean;
  /** Null until the screenshot has been read. */
  copy: ImageCopy | null;
}

export type OrganizeMode = "ai" | "basic";

export const MAX_TITLE_LENGTH = 80;

export interface TopicDocument {
  id: string;
  title: string;
  topicTerms: string[];
  createdAt: number;
  updatedAt: number;
  userEdited: boolean;
  engineVersion: number;
  mode: OrganizeMode;
  deletedAt: number | null;
}

export const MAX_MEMO_LENGTH = 5000;

export interface Memo {
  id: string;
  documentId: string | null;
  text: string;
  createdAt: number;
  updatedAt: number;
  deletedAt: number | null;
}
