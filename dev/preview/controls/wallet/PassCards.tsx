import type { ApplePassRequest } from '../../../fakes/wallet';
import { downloadInBrowser } from '../../browserFakes';

interface LocalizedString {
  defaultValue: { value: string };
}

/** The displayed fields of a Google Wallet class and its object. */
interface GooglePass {
  hexBackgroundColor: string;
  logo: { sourceUri: { uri: string } };
  eventName?: LocalizedString;
  header?: LocalizedString;
  ticketHolderName?: string;
  barcode?: { alternateText: string };
  textModulesData: { id: string; header: string; body: string }[];
}

function decodeGooglePass(jwt: string): GooglePass {
  const [, encodedClaims] = jwt.split('.');
  const claims = JSON.parse(
    atob(encodedClaims.replaceAll('-', '+').replaceAll('_', '/')),
  );
  return Object.assign({}, ...Object.values(claims.payload).flat());
}

export function GooglePassCard({ jwt }: { jwt: string }) {
  const pass = decodeGooglePass(jwt);
  const title = pass.eventName ?? pass.header;

  return (
    <article
      className="wallet-pass"
      style={{ background: pass.hexBackgroundColor }}
    >
      <header>
        <img alt="" src={pass.logo.sourceUri.uri} />
        <h3 dir="auto">{title?.defaultValue.value}</h3>
      </header>
      <dl dir="auto">
        {pass.barcode && (
          <div>
            <dt>{pass.ticketHolderName}</dt>
            <dd>{pass.barcode.alternateText}</dd>
          </div>
        )}
        {pass.textModulesData.map(({ id, header, body }) => (
          <div key={id}>
            <dt>{header}</dt>
            <dd>{body}</dd>
          </div>
        ))}
      </dl>
    </article>
  );
}

export function ApplePassCard({ url, headers }: ApplePassRequest) {
  async function downloadPass() {
    const response = await fetch(url, { headers });
    if (!response.ok) {
      throw new Error(`GET ${url} answered ${response.status}.`);
    }
    downloadInBrowser({
      name: 'damla.pkpass',
      mimeType: 'application/vnd.apple.pkpass',
      content: await response.arrayBuffer(),
    });
  }

  return (
    <article className="wallet-pass">
      <h3>Apple Wallet pass</h3>
      <pre>{new URL(url).pathname}</pre>
      <button onClick={downloadPass}>Download the .pkpass file</button>
    </article>
  );
}
