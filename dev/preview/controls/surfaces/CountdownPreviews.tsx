import moment from 'moment';
import { useStore } from 'zustand';
import type { PreviewHandle } from '../../previewHandle';
import { DropLogo, RemainingTime } from './surfaceParts';

export function CountdownPreviews({ fakes }: PreviewHandle) {
  const { store } = fakes.countdown;
  const { isEnabled, countdowns, reminders } = useStore(store);

  return (
    <>
      <h3>Countdown</h3>
      {countdowns.map(({ id, title, body, startAt, url, ...locale }) => (
        <button
          key={id}
          className="live-activity"
          dir={locale.direction}
          onClick={() => fakes.links.receiveUrl(url)}
        >
          <DropLogo />
          <span>
            <span className="title">{title}</span>
            <span className="detail">{body}</span>
          </span>
          <span className="headline">
            <RemainingTime endTime={startAt} language={locale.language} />
          </span>
        </button>
      ))}
      {reminders.map(({ id, title, timestamp }) => (
        <p key={id}>
          Reminder on {moment(timestamp).format('D MMM, HH:mm')}: {title}
        </p>
      ))}
      {countdowns.length + reminders.length === 0 && (
        <p>Register for an event, then press Countdown on its screen.</p>
      )}
      <label>
        Allowed in the system settings
        <input
          type="checkbox"
          checked={isEnabled}
          onChange={event =>
            store.setState({ isEnabled: event.target.checked })
          }
        />
      </label>
    </>
  );
}
