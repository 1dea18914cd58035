import type { SampleCode } from '../../fakes/scanner/SampleCodeButtons';
import type { PreviewHandle } from '../previewHandle';
import { SAMPLE_CODES_PATH, useDevItems } from './devApi';

export function ScanControls({ fakes: { scanner, nfc } }: PreviewHandle) {
  const codes = useDevItems<SampleCode>(SAMPLE_CODES_PATH);

  // The camera is inactive while the app waits for a tag, so only one of them receives `value`.
  function presentCode(value: string) {
    scanner.scanCode(value);
    nfc.tapTag(value);
  }

  return (
    <section>
      <h2>Camera scan or NFC tap</h2>
      <div className="button-row">
        {codes.map(({ label, value }, index) => (
          <button key={index} onClick={() => presentCode(value)}>
            {label}
          </button>
        ))}
        <button onClick={() => nfc.tapTag()}>Last used NFC tag</button>
      </div>
    </section>
  );
}
