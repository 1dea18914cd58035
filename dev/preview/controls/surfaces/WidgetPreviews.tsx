import { useStore } from 'zustand';
import { getCurrentCard } from '../../../../src/services/widgets';
import { useCurrentTime } from '../../../../src/utils/useCurrentTime';
import type { PreviewHandle } from '../../previewHandle';
import { DropLogo, RemainingTime } from './surfaceParts';

const CARD_LISTS = ['eventCards', 'bloodCards'] as const;

export function WidgetPreviews({ fakes: { links, widgets } }: PreviewHandle) {
  const { snapshot } = useStore(widgets.store);
  const now = useCurrentTime();
  if (!snapshot) {
    return null;
  }

  const cards = CARD_LISTS.map(listName => {
    const card = getCurrentCard(snapshot[listName], now);
    return (
      <button
        key={listName}
        className="widget"
        data-list={listName}
        dir={snapshot.direction}
        onClick={() => links.receiveUrl(card.url)}
      >
        <span className="caption">
          <DropLogo /> {card.caption}
        </span>
        <span className="headline">
          {card.countdownTo ? (
            <RemainingTime
              endTime={card.countdownTo}
              language={snapshot.language}
            />
          ) : (
            card.headline
          )}
        </span>
        <span className="title">{card.title}</span>
        <span className="detail">{card.detail}</span>
      </button>
    );
  });

  return (
    <>
      <h3>Home screen</h3>
      <div className="home-screen">{cards}</div>
      <h3>Lock screen and watch</h3>
      <div className="small-screens">
        <div className="lock-screen">{cards}</div>
        <div className="watch">{cards}</div>
      </div>
    </>
  );
}
