import { createSampleShelfEdits } from '../support/sampleShelf';
import { expect, test } from './support/fixtures';
import { visitEveryScreen } from './support/visitEveryScreen';

const LONGEST_NICKNAME = 'Wilhelmina Montgomery-Wollstonecraft III';

/** Runs in the page. */
function listViolations(screen: HTMLElement) {
  const MIN_TARGET_SIZE = 44;
  const CONTROLS =
    'input, textarea, [role=button], [role=checkbox], [role=link], [role=radio], [role=switch], [role=tab]';
  const listVisible = (selector: string) =>
    [...screen.querySelectorAll(selector)].filter(
      element =>
        element.checkVisibility({ visibilityProperty: true }) &&
        !element.closest('[aria-hidden=true]'),
    );
  const violations = [];

  for (const control of listVisible(CONTROLS)) {
    const { width, height } = control.getBoundingClientRect();
    if (!control.ariaLabel) violations.push(`No accessible name: ${control.textContent}`);
    if (Math.round(Math.min(width, height)) < MIN_TARGET_SIZE) {
      violations.push(`Target is ${width}×${height}: ${control.ariaLabel}`);
    }
  }
  for (const text of listVisible('[dir=auto]')) {
    const { left, right } = text.getBoundingClientRect();
    const hasEllipsis = getComputedStyle(text).textOverflow === 'ellipsis';
    const isOverflowing = text.scrollWidth > text.clientWidth + 1 && !hasEllipsis;
    if (left < 0 || right > screen.clientWidth || (isOverflowing && text.tagName !== 'INPUT')) {
      violations.push(`Clipped text: ${text.textContent}`);
    }
  }
  return violations;
}

test.use({ viewport: { width: 320, height: 640 } });

test('no screen has an unnamed control, a small target or clipped text at 320 px', async ({
  app,
}) => {
  test.slow();
  const expectNoViolations = async screenName =>
    expect.soft(await app.screen.evaluate(listViolations), screenName).toEqual([]);
  await app.launch({
    deviceSettings: { hasCompletedOnboarding: false },
    edits: createSampleShelfEdits(LONGEST_NICKNAME),
  });

  for (const buttonName of ['Start as guest', 'Not now']) {
    await expectNoViolations('Onboarding');
    await app.pressButton(buttonName);
  }
  await visitEveryScreen(app, LONGEST_NICKNAME, expectNoViolations);
});
