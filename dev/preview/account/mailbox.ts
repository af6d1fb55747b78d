import type { AxiosInstance } from 'axios';

import { createObservable } from '../createObservable';

interface ReceivedMail {
  to: string;
  code: string | null;
}

/** Newest first. */
export const receivedMail = createObservable<ReceivedMail[]>('preview.receivedMail', []);

/** Reads the dev server's mailbox after each code that the app requests through `client`. */
export function watchMailbox(client: AxiosInstance): void {
  client.interceptors.response.use(async response => {
    if (response.config.url === '/auth/email-code') {
      receivedMail.setValue((await client.get<ReceivedMail[]>('/dev/mail')).data);
    }
    return response;
  });
}
