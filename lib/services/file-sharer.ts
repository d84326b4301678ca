export interface SharedFile {
  name: string;
  mime: string;
  content: string;
}

export interface FileSharer {
  /** Offers `file` in the system's share sheet. */
  share(file: SharedFile): Promise<void>;
}
