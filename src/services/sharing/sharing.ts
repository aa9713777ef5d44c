export interface Sharing {
  /** Offers `text` as a file through the system share sheet. `name` holds no path separator. */
  shareFile: (name: string, text: string, mimeType: string) => Promise<void>;
}
