export interface ShareContent {
  /** Subject of a mail, and title of Android's chooser. */
  title?: string;
  /** Text that accompanies `url`. It must not repeat the URL. */
  message: string;
  url?: string;
}

export interface SharingService {
  /** Opens the system share sheet. Dismissing the sheet is not an error. */
  share(content: ShareContent): Promise<void>;
}
