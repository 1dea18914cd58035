import NfcManager, {
  Ndef,
  NdefStatus,
  NfcError,
} from 'react-native-nfc-manager';
import { nfc } from './nfc';

jest.mock('react-native-nfc-manager', () => ({
  __esModule: true,
  default: {
    start: jest.fn(),
    isSupported: jest.fn(),
    isEnabled: jest.fn(),
    requestTechnology: jest.fn(),
    cancelTechnologyRequest: jest.fn(),
    getTag: jest.fn(),
    ndefHandler: { getNdefStatus: jest.fn(), writeNdefMessage: jest.fn() },
  },
  Ndef: jest.requireActual('react-native-nfc-manager/ndef-lib'),
  NdefStatus: { ReadWrite: 2, ReadOnly: 3 },
  NfcError: { UserCancel: class {}, Timeout: class {} },
  NfcTech: { Ndef: 'Ndef' },
}));

const PAYLOAD = 'x'.repeat(180);
const NTAG213_CAPACITY = 137;
const NTAG215_CAPACITY = 492;
const { getNdefStatus, writeNdefMessage } = NfcManager.ndefHandler;

beforeEach(() => jest.resetAllMocks());

test.each([
  [false, false, 'unsupported'],
  [true, false, 'disabled'],
  [true, true, 'enabled'],
])(
  'maps supported=%s, enabled=%s to %s',
  async (isSupported, isEnabled, expected) => {
    NfcManager.isSupported.mockResolvedValue(isSupported);
    NfcManager.isEnabled.mockResolvedValue(isEnabled);

    expect(await nfc.getStatus()).toBe(expected);
  },
);

test('reads back the text that it wrote', async () => {
  getNdefStatus.mockResolvedValue({
    status: NdefStatus.ReadWrite,
    capacity: NTAG215_CAPACITY,
  });
  await nfc.writeText(PAYLOAD, 'Hold near');
  const [bytes] = writeNdefMessage.mock.lastCall;
  NfcManager.getTag.mockResolvedValue({
    ndefMessage: Ndef.decodeMessage(bytes),
  });

  expect(await nfc.readText('Hold near')).toBe(PAYLOAD);
});

test('reads a tag without a text record as empty', async () => {
  NfcManager.getTag.mockResolvedValue({
    ndefMessage: [Ndef.uriRecord('https://example.org')],
  });

  expect(await nfc.readText('Hold near')).toBe('');
});

test.each([
  ['tooSmall', NdefStatus.ReadWrite, NTAG213_CAPACITY],
  ['readOnly', NdefStatus.ReadOnly, NTAG215_CAPACITY],
])('does not write to a %s tag', async (expected, status, capacity) => {
  getNdefStatus.mockResolvedValue({ status, capacity });

  expect(await nfc.writeText(PAYLOAD, 'Hold near')).toBe(expected);
  expect(writeNdefMessage).not.toHaveBeenCalled();
});

test('resolves to null when the user cancels', async () => {
  NfcManager.requestTechnology.mockRejectedValue(new NfcError.UserCancel());

  expect(await nfc.readText('Hold near')).toBeNull();
});

test('ends the reader session after a failure', async () => {
  NfcManager.getTag.mockRejectedValue(new Error('Tag connection lost'));

  await expect(nfc.readText('Hold near')).rejects.toThrow('connection lost');
  expect(NfcManager.cancelTechnologyRequest).toHaveBeenCalled();
});
