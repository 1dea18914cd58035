export interface SharedFile {
  /** `file://` URI of a temporary file, such as a picked photo. The service takes ownership of it. */
  uri: string;
  mimeType: string;
  /** Subject of a mail, and title of Android's chooser. */
  title?: string;
  message?: string;
}

export interface DownloadedFile {
  /** With its extension, and without a directory. */
  name: string;
  mimeType: string;
  content: ArrayBuffer;
}

export interface FilesService {
  /** Opens the system share sheet. Dismissing the sheet is not an error. */
  shareFile(file: SharedFile): Promise<void>;
  /** Saves to the Downloads directory where the system has one, and otherwise opens the share sheet. */
  saveFile(file: DownloadedFile): Promise<'downloads' | 'shareSheet'>;
  /** Erases the app's copies of every shared and saved file. */
  eraseTemporaryFiles(): Promise<void>;
}
