import type { PreviewHandle } from '../previewHandle';
import { useDevItems } from './devApi';

const VISIBLE_MAIL_COUNT = 3;
const LINK_PATTERN = /https?:\/\/\S+/;

interface SentMail {
  to: string;
  subject: string;
  text: string;
}

export function Mailbox({ fakes }: PreviewHandle) {
  const mails = useDevItems<SentMail>('/dev/mail').slice(0, VISIBLE_MAIL_COUNT);

  return (
    <section>
      <h2>Mailbox</h2>
      {mails.length === 0 && <p>Mail that the server sends appears here.</p>}
      {mails.map(({ to, subject, text }, index) => {
        const link = LINK_PATTERN.exec(text)?.[0];
        return (
          <details key={index} open={index === 0}>
            <summary>
              {to}: {subject}
            </summary>
            <pre dir="auto" tabIndex={0}>
              {text}
            </pre>
            {link && (
              <button onClick={() => fakes.links.receiveUrl(link)}>
                Open the link in the app
              </button>
            )}
          </details>
        );
      })}
    </section>
  );
}
