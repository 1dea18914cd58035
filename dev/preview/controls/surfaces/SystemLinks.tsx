import { useStore } from 'zustand';
import { SHORTCUT_NAMES } from '../../../../src/itemRoutes';
import { buildItemLink } from '../../../../src/sync/parseLink';
import type { PreviewHandle } from '../../previewHandle';

export function SystemLinks({
  fakes: { links, messageHighlights, systemSearch },
}: PreviewHandle) {
  const { items } = useStore(systemSearch.store);

  function addHighlight(form: FormData) {
    messageHighlights.store.setState(({ urls }) => ({
      urls: [String(form.get('url')), ...urls],
    }));
  }

  return (
    <>
      <h3>Voice and launcher shortcuts</h3>
      <div className="button-row">
        {SHORTCUT_NAMES.map(name => (
          <button
            key={name}
            onClick={() => links.receiveUrl(buildItemLink('shortcut', name))}
          >
            {name}
          </button>
        ))}
      </div>
      <h3>System search</h3>
      {items.map(({ title, description, url }) => (
        <button
          key={url}
          className="search-item"
          onClick={() => links.receiveUrl(url)}
        >
          <span className="title">{title}</span>
          <span className="detail">{description}</span>
        </button>
      ))}
      {items.length === 0 && <p>Saved listings and events appear here.</p>}
      <h3>Shared with You</h3>
      <form className="button-row" action={addHighlight}>
        <input
          name="url"
          type="url"
          required
          aria-label="Share link"
          placeholder="https://…/share/listing/…"
        />
        <button>Receive in Messages</button>
      </form>
    </>
  );
}
