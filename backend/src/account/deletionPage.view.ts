import {
  type ApiErrorCode,
  type DeleteAccountResponse,
  EMAIL_CODE_LENGTH,
  EMAIL_CODE_LIFETIME_MINUTES,
} from '@sunsill/core';

export const DELETION_PAGE_PATH = '/account/delete';
export const DELETION_CONFIRM_PATH = '/account/delete/confirm';

const STYLES = `
  :root { color-scheme: light dark; --page: #F6ECDC; --tile: #FFFBF4; --well: #EFE0C9;
    --ink: #33241A; --outline: #8A735E; --action: #993F1C; --on-action: #FFFBF4; --alert: #A22626; }
  @media (prefers-color-scheme: dark) { :root { --page: #1C1410; --tile: #291E17; --well: #443327;
    --ink: #F9EEDF; --outline: #AB937C; --action: #F5AC80; --on-action: #24160E; --alert: #FFABA0; } }
  * { box-sizing: border-box; }
  body { margin: 16px; background: var(--page); color: var(--ink); font: 1rem/1.5 system-ui, sans-serif; }
  main { max-width: 28rem; margin: 8vh auto; padding: 24px; border-radius: 28px; background: var(--tile); }
  header { color: var(--action); font-weight: 800; }
  h1 { margin: 4px 0 0; font-size: 1.5rem; line-height: 1.25; }
  label, button, [role=alert] { font-weight: 700; }
  input, button { width: 100%; min-height: 48px; border-radius: 14px; font-family: inherit; font-size: 1rem; }
  input { margin: 4px 0 16px; padding: 0 14px; border: 1px solid var(--outline); background: var(--well); color: inherit; }
  button { border: 0; background: var(--action); color: var(--on-action); cursor: pointer; }
  [role=alert] { color: var(--alert); }`;

const ERROR_TEXTS: Partial<Record<ApiErrorCode, string>> = {
  invalid_request: 'That doesn’t look complete. Check what you typed.',
  email_undeliverable: 'We couldn’t deliver to that address. Check it for typos.',
  code_invalid: 'That code isn’t right. Check the latest email and try again.',
  code_expired: 'That code has expired. Ask for a new one.',
  too_many_attempts: `Too many wrong codes. Try again in ${EMAIL_CODE_LIFETIME_MINUTES} minutes.`,
  rate_limited: 'Too many tries for now. Please come back later.',
};

function renderError(errorCode: ApiErrorCode | undefined): string {
  if (!errorCode) return '';
  return `<p role="alert">${ERROR_TEXTS[errorCode] ?? 'Something went wrong. Please try again.'}</p>`;
}

/** `title` and `content` are not escaped, so no page includes text from a request. */
function renderPage(title: string, content: string): string {
  return `<!doctype html>
    <html lang="en">
      <meta charset="utf-8">
      <meta name="viewport" content="width=device-width, initial-scale=1">
      <title>${title} · Sunsill</title>
      <style>${STYLES}</style>
      <main><header>Sunsill</header><h1>${title}</h1>${content}</main>
    </html>`;
}

export function renderEmailForm(errorCode?: ApiErrorCode): string {
  return renderPage(
    'Delete your account',
    `<p>This erases your account for good, with every plant, schedule, journal entry and photo that
      we hold for it. Plants on your phone stay there until you remove the app.</p>
    <form method="post" action="${DELETION_PAGE_PATH}">
      ${renderError(errorCode)}
      <label for="email">Your account’s email</label>
      <input id="email" name="email" type="email" autocomplete="email" required>
      <button>Email me a code</button>
    </form>
    <p>You can also do this in the app, under Settings, then Account.</p>`,
  );
}

/** `challengeId` must be a validated UUID. */
export function renderCodeForm(challengeId: string, errorCode?: ApiErrorCode): string {
  return renderPage(
    'Check your email',
    `<p>Enter the ${EMAIL_CODE_LENGTH}-digit code we sent you. Deleting can’t be undone.</p>
    <form method="post" action="${DELETION_CONFIRM_PATH}">
      ${renderError(errorCode)}
      <input type="hidden" name="challengeId" value="${challengeId}">
      <label for="code">Code</label>
      <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required>
      <button>Delete my account</button>
    </form>`,
  );
}

export function renderDeletedPage({ needsManualAppleRevocation }: DeleteAccountResponse): string {
  const appleStep = needsManualAppleRevocation
    ? '<p>To finish, remove Sunsill under “Sign in with Apple” in your Apple Account.</p>'
    : '';
  return renderPage(
    'Your account is deleted',
    `<p>Your plants, journals and photos are gone from our server.</p>${appleStep}`,
  );
}

export function renderNoAccountPage(): string {
  return renderPage(
    'No account signs in with that email',
    `<p>If you hid your email from us with Apple, <a href="${DELETION_PAGE_PATH}">try again</a> with
      the relay address shown in your Apple Account. If you signed in with Google, delete the account
      in the app, or reply to the email we just sent and we’ll help.</p>`,
  );
}
