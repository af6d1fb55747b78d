import { MailboxPanel } from '../account/MailboxPanel';
import { isCameraDenied } from '../fakes/browserPhotoPicker';
import { isOffline } from '../fakes/previewApiClient';
import { ReminderTray } from '../reminders/ReminderTray';
import { SampleIdentifierControl } from '../samples/SampleIdentifierControl';
import { ClockControl } from './ClockControl';
import { Toggle } from './Toggle';

export function ControlPanel() {
  return (
    <aside id="controls" aria-label="Preview controls" tabIndex={-1}>
      <SampleIdentifierControl />
      <ClockControl />
      <section aria-label="Phone">
        <h2>Phone</h2>
        <Toggle label="Airplane mode" observable={isOffline} />
        <Toggle label="Deny camera access" observable={isCameraDenied} />
      </section>
      <MailboxPanel />
      <ReminderTray />
    </aside>
  );
}
