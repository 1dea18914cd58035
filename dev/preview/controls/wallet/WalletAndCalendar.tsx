import { useStore } from 'zustand';
import type { CalendarEntry } from '../../../../src/services';
import type { PreviewHandle } from '../../previewHandle';
import { StateSelect } from '../StateSelect';
import { ApplePassCard, GooglePassCard } from './PassCards';
import './wallet.css';

const VISIBLE_PASS_COUNT = 3;

function CalendarEntryCard({ entry }: { entry: CalendarEntry }) {
  const schedule = new Intl.DateTimeFormat('en-GB', {
    dateStyle: 'medium',
    timeStyle: 'short',
    timeZone: entry.timeZone,
  }).formatRange(new Date(entry.startAt), new Date(entry.endAt));

  return (
    <article className="calendar-entry">
      <h3 dir="auto">{entry.title}</h3>
      <p>
        {schedule} ({entry.timeZone})
      </p>
      <p dir="auto">{entry.location}</p>
      <p>Reminders: {entry.reminderMinutes.join(' and ')} minutes before</p>
    </article>
  );
}

export function WalletAndCalendar({ fakes, runtime }: PreviewHandle) {
  const { passes } = useStore(fakes.wallet.store);
  const { entries } = useStore(fakes.calendar.store);

  return (
    <section>
      <h2>Wallet and calendar</h2>
      <StateSelect
        label="Wallet app"
        store={fakes.wallet.store}
        field="provider"
        valuesByLabel={{ Google: 'google', Apple: 'apple', None: null }}
        onChange={() =>
          runtime.queryClient.refetchQueries({ queryKey: ['walletProvider'] })
        }
      />
      {passes.length + entries.length === 0 && (
        <p>Passes and calendar entries that the app adds appear here.</p>
      )}
      {passes
        .slice(-VISIBLE_PASS_COUNT)
        .map((pass, index) =>
          'jwt' in pass ? (
            <GooglePassCard key={index} jwt={pass.jwt} />
          ) : (
            <ApplePassCard key={index} {...pass} />
          ),
        )}
      {entries.map(entry => (
        <CalendarEntryCard key={entry.id} entry={entry} />
      ))}
    </section>
  );
}
