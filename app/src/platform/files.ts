export interface FileToShare {
  name: string;
  mediaType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export interface PickedFile {
  name: string;
  content: Blob;
}

export interface Files {
  /** Opens the share sheet, or downloads the file where there is none. */
  share(file: FileToShare): Promise<void>;
  /** Resolves to null if the person picks nothing. */
  pick(): Promise<PickedFile | null>;
}
