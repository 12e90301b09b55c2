export interface Transfer {
  signal: AbortSignal;
  /** From 0 to 1. */
  onProgress(share: number): void;
}

/** One account's media files on one device, by key. A file is there whole or not at all. */
export interface Files {
  /** Copies in what a picker gave, which may not outlast the app. Gives its size in bytes. */
  adopt(key: string, uri: string): Promise<number>;
  /** Gives the size in bytes. It rejects unless the server answers with the file. */
  download(key: string, url: string): Promise<number>;
  /** PUTs the file, and gives whatever the server answers. */
  upload(key: string, url: string, transfer: Transfer): Promise<Response>;
  /** Where an image or a player can read the file, if it is here. */
  uriOf(key: string): Promise<string | undefined>;
  remove(key: string): Promise<void>;
  erase(): Promise<void>;
}
