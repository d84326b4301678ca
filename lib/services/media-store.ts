export interface LocalFile {
  uri: string;
  mime: string;
}

/** A source for expo-image or expo-video. */
export interface MediaSource {
  uri: string;
  headers?: Record<string, string>;
}

export interface MediaStore {
  /** Rejects with an `ApiError` when the file was not stored. */
  upload(file: LocalFile): Promise<{ url: string; sizeBytes: number }>;
  get(url: string): Promise<MediaSource>;
}
