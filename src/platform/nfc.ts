import NfcManager, {
  Ndef,
  NdefStatus,
  NfcError,
  NfcTech,
} from 'react-native-nfc-manager';
import type { NfcService, NfcWriteResult } from '../services';

/** Wait for a tag and run `operation` on it. Resolves to null if the request is cancelled. */
async function runWithTag<Result>(
  alertMessage: string,
  operation: () => Promise<Result>,
): Promise<Result | null> {
  await NfcManager.start();
  try {
    await NfcManager.requestTechnology(NfcTech.Ndef, { alertMessage });
    return await operation();
  } catch (error) {
    if (
      error instanceof NfcError.UserCancel ||
      error instanceof NfcError.Timeout
    ) {
      return null;
    }
    throw error;
  } finally {
    await NfcManager.cancelTechnologyRequest();
  }
}

async function readTextRecord(): Promise<string> {
  const tag = await NfcManager.getTag();
  const textRecord = tag?.ndefMessage?.find(record =>
    Ndef.isType(record, Ndef.TNF_WELL_KNOWN, Ndef.RTD_TEXT),
  );
  return textRecord
    ? Ndef.text.decodePayload(Uint8Array.from(textRecord.payload))
    : '';
}

async function writeTextRecord(text: string): Promise<NfcWriteResult> {
  const bytes = Ndef.encodeMessage([Ndef.textRecord(text)]);
  const { status, capacity } = await NfcManager.ndefHandler.getNdefStatus();
  if (status !== NdefStatus.ReadWrite) {
    return 'readOnly';
  }
  if (capacity < bytes.length) {
    return 'tooSmall';
  }
  await NfcManager.ndefHandler.writeNdefMessage(bytes);
  return 'written';
}

export const nfc: NfcService = {
  async getStatus() {
    if (!(await NfcManager.isSupported())) {
      return 'unsupported';
    }
    return (await NfcManager.isEnabled()) ? 'enabled' : 'disabled';
  },
  readText: prompt => runWithTag(prompt, readTextRecord),
  writeText: (text, prompt) => runWithTag(prompt, () => writeTextRecord(text)),
  cancelRequest: () => NfcManager.cancelTechnologyRequest(),
  async openSettings() {
    await NfcManager.goToNfcSetting();
  },
};
