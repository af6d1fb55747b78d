import { useSyncExternalStore } from 'react';

import { receivedMail } from './mailbox';

const VISIBLE_MAIL_COUNT = 3;

export function MailboxPanel() {
  const messages = useSyncExternalStore(receivedMail.subscribe, receivedMail.getValue);
  return (
    <section aria-label="Mailbox">
      <h2>Mailbox</h2>
      {messages.length === 0 && <p>Sign in with any address, and its code appears here.</p>}
      {messages.slice(0, VISIBLE_MAIL_COUNT).map(({ to, code }, index) => (
        <article key={messages.length - index} aria-label={`Mail to ${to}`}>
          <small>{to}</small>
          <h3>{code}</h3>
        </article>
      ))}
    </section>
  );
}
