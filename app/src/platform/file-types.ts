export interface LocalFile {
  name: string;
  /** The media type. */
  type: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export interface PickedFile {
  name: string;
  size: number;
  /** Read it only after checking `size`. */
  base64: () => Promise<string>;
}
