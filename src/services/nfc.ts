export type NfcStatus = 'unsupported' | 'disabled' | 'enabled';

export type NfcWriteResult = 'written' | 'readOnly' | 'tooSmall';

/** Reading and writing wait for a tag, and resolve to null when cancelled. iOS displays `prompt`. */
export interface NfcService {
  getStatus(): Promise<NfcStatus>;
  /** Resolves to the tag's first text record, or to an empty string if it has none. */
  readText(prompt: string): Promise<string | null>;
  writeText(text: string, prompt: string): Promise<NfcWriteResult | null>;
  cancelRequest(): Promise<void>;
  /** For the `disabled` status, which only Android has. */
  openSettings(): Promise<void>;
}
