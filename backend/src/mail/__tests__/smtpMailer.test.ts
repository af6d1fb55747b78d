import { once } from 'node:events';

import { SMTPServer } from 'smtp-server';

import { createSmtpMailer } from '../smtpMailer';

let smtpServer: SMTPServer;
afterEach(() => new Promise(resolve => smtpServer.close(resolve)));

describe('createSmtpMailer', () => {
  it.each([
    [550, 'email_undeliverable'],
    [451, 'service_unavailable'],
  ])('reports SMTP reply %i to the recipient as %s', async (responseCode, code) => {
    smtpServer = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      onRcptTo: (_address, _session, callback) =>
        callback(Object.assign(new Error('Refused'), { responseCode })),
    });
    await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
    const mailer = createSmtpMailer({
      SMTP_URL: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
      MAIL_FROM: 'hello@sunsill.example',
    });

    const delivery = mailer.sendMail({ to: 'ada@example.com', subject: 'Code', text: '012345' });

    await expect(delivery).rejects.toMatchObject({ code });
  });
});
