export type WalletProvider = 'apple' | 'google';

export type AddPassOutcome = 'added' | 'alreadyAdded' | 'cancelled';

export interface WalletService {
  /** Returns null if the device has no wallet that accepts passes. */
  getProvider(): Promise<WalletProvider | null>;
  /** Downloads the .pkpass file at `url` with `headers`, and shows Apple's confirmation sheet. */
  addApplePass(
    url: string,
    headers: Record<string, string>,
  ): Promise<AddPassOutcome>;
  /** Shows Google's confirmation sheet for the pass in the signed `jwt`. */
  addGooglePass(jwt: string): Promise<AddPassOutcome>;
}
