import { randomUUID } from 'node:crypto';

import { addDays, updateRecord } from '@sunsill/core';

import { DEFAULT_DAY, putJournalEntry, putPlant } from '../support/editBuilders';
import { createSolidJpeg } from '../support/photoRequests';
import { expect, test } from './support/fixtures';

const plant = putPlant();
const entry = putJournalEntry(plant.id, { kind: 'new_leaf', note: 'First split leaf' });

async function openPlant(app, entries = [], now = undefined) {
  await app.launch({ now, edits: [plant, ...entries] });
  await app.openTab('Shelf');
  await app.pressButton('Monty');
}

/** Sorts by position on the screen, because recycled rows are not in document order. */
function listEntryLabels(app) {
  return app
    .getByRole('button', /^Edit entry/)
    .evaluateAll(buttons =>
      buttons
        .sort((left, right) => left.getBoundingClientRect().y - right.getBoundingClientRect().y)
        .map(button => button.ariaLabel.replace('Edit entry: ', '')),
    );
}

test('Acceptance 10: a Repotted entry appears first in the timeline with its photo', async ({
  app,
}) => {
  await openPlant(app, [entry]);
  await app.pressButton('Add entry');
  await app.selectOption('Repotted');
  await app.pickPhoto('Camera', await createSolidJpeg(2000, 1500));
  await expect(app.getByRole('button', 'Remove photo')).toBeVisible();

  await app.pressButton('Save');

  await expect
    .poll(() => listEntryLabels(app))
    .toEqual(['Repotted, 15 January 2027', 'New leaf, 15 January 2027']);
  const thumbnail = app.getByRole('button', /^Open photo: Repotted/).locator('img');
  await expect(thumbnail).toBeInViewport();
  await expect(thumbnail).toHaveJSProperty('naturalWidth', 560);
});

test.describe('in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test("an entry made at 19:30 has that day's date", async ({ app }) => {
    await openPlant(app, [], '2027-01-15T19:30:00-05:00');
    await app.pressButton('Add entry');

    await app.pressButton('Save');

    await expect.poll(() => listEntryLabels(app)).toEqual(['New leaf, 15 January 2027']);
  });
});

test('leaving a half-filled form asks for confirmation', async ({ app }) => {
  await openPlant(app);
  await app.pressButton('Add entry');
  await app.fillField('Note', 'Half a thought');

  await app.pressButton('Back');
  await app.pressButton('Keep editing');
  await expect(app.getByRole('textbox', 'Note')).toHaveValue('Half a thought');

  await app.pressButton('Back');
  await app.pressButton('Discard');
  await expect(app.getByText('The story starts here')).toBeVisible();
});

test('a note over the limit is refused and kept in the form', async ({ app }) => {
  await openPlant(app);
  await app.pressButton('Add entry');
  await app.fillField('Note', 'a'.repeat(1002));

  await app.pressButton('Save');

  await expect(app.getByText(/2 characters too many/)).toBeVisible();
  await expect(app.getByText('1002 / 1000')).toBeVisible();
});

test('an edit keeps a change that reached the entry while the form was open', async ({ app }) => {
  await openPlant(app, [entry]);
  await app.pressButton(/^Edit entry/);
  await app.fillField('Note', 'A bud, after all');
  await app.seedRecords([updateRecord('journalEntry', entry.id, { kind: 'flower' })]);

  await app.pressButton('Save');

  await expect.poll(() => listEntryLabels(app)).toEqual(['Flower, 15 January 2027']);
  await expect(app.getByText('A bud, after all')).toBeVisible();
});

test('an entry is deleted after a confirmation', async ({ app }) => {
  await openPlant(app, [entry]);
  await app.pressButton(/^Edit entry/);

  await app.pressButton('Delete entry');
  await app.pressButton('Delete');

  await expect(app.getByText('The story starts here')).toBeVisible();
});

test('scrolling loads entries beyond the first page', async ({ app, page }) => {
  const entries = Array.from({ length: 70 }, (_, index) =>
    putJournalEntry(plant.id, { occurredOn: addDays(DEFAULT_DAY, -index), note: `Entry ${index}` }),
  );
  await openPlant(app, entries);

  await expect(async () => {
    await app.screen.hover();
    await page.mouse.wheel(0, 10_000);
    await expect(app.getByText('Entry 69')).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [100] });
});

test.describe('the photo viewer', () => {
  test.beforeEach(async ({ app }) => {
    const entries = ['2027-01-03', '2027-01-01', '2027-01-02'].map(occurredOn =>
      putJournalEntry(plant.id, { occurredOn, photoFileName: `${randomUUID()}.jpg` }),
    );
    await openPlant(app, entries);
    await app.getByRole('heading', 'Journal').scrollIntoViewIfNeeded();
    await app.pressButton('Open photo: Note, 3 January 2027');
    await expect(app.getByText('3 of 3')).toBeVisible();
  });

  test('swipes to the photo of the previous date', async ({ app, page }) => {
    await app.screen.hover();
    await page.mouse.wheel(-300, 0);

    await expect(app.getByText('Note, 2 January 2027')).toBeVisible();
  });

  test('has a button in place of the swipe', async ({ app }) => {
    await app.pressButton('Previous photo');

    await expect(app.getByText('Note, 2 January 2027')).toBeVisible();
  });
});
