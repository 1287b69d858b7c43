export interface FileDescription {
  /** With its extension. Build it with `buildFileName` when it holds a user's text. */
  fileName: string;
  contentType: string;
}

/** Hands a file to the user: the share sheet on phones, a download in browsers. */
export interface FileSharer {
  shareBytes(
    file: FileDescription,
    content: Uint8Array<ArrayBuffer> | string,
  ): Promise<void>;
  /**
   * For large files, which phones write to disk chunk by chunk. `writeContent`
   * usually passes `destination` to `api.call` of a download endpoint.
   */
  shareStream(
    file: FileDescription,
    writeContent: (destination: WritableStream<Uint8Array>) => Promise<unknown>,
  ): Promise<void>;
  /** Opens a PDF or an image in the system's viewer or a new tab. */
  viewFile(
    file: FileDescription,
    content: Uint8Array<ArrayBuffer>,
  ): Promise<void>;
  /** Deletes the copies that a phone wrote for other apps to read. */
  eraseCopies?(): void;
}
