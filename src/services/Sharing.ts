export interface SharedFile {
  uri: string;
  mimeType: string;
}

/** The system share sheet. Dismissing it is not an error. */
export interface Sharing {
  shareFiles(files: SharedFile[]): Promise<void>;
  shareText(text: string): Promise<void>;
}
