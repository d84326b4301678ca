/** Inclusive byte offsets, as in an HTTP Range header. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Storage for media. Methods reject when the store is unavailable. */
export interface ObjectStore {
  isConfigured: boolean;
  put(key: string, bytes: Uint8Array, mime: string): Promise<void>;
  /** Resolves with null when `key` does not exist. */
  get(key: string, range?: ByteRange): Promise<Uint8Array | null>;
  delete(key: string): Promise<void>;
}
