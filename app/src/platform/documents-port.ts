import type { Transfer } from '@coached/client/media/files';

export interface ChosenDocument {
  name: string;
  bytes: number;
  /** PUTs the file from where it is, and gives whatever the server answers. */
  upload(url: string, transfer: Transfer): Promise<Response>;
}

export interface Documents {
  /** Gives null if none was picked. Call it from a tap. */
  choose(): Promise<ChosenDocument | null>;
  /** Has the browser save what the address serves. */
  download(url: string): Promise<unknown>;
}
