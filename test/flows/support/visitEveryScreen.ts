import { expect, test } from '@playwright/test';

import { drawPicture } from '../../support/drawnPictures';
import type { AppDriver } from './AppDriver';

/** Opens each screen of a launched sample shelf and calls `inspect` on it. */
export async function visitEveryScreen(
  app: AppDriver,
  nickname: string,
  inspect: (screenName: string) => Promise<void>,
) {
  const picture = await drawPicture('monstera');
  const inspectScreen = (screenName: string, expectedText: string | RegExp) =>
    test.step(screenName, async () => {
      await expect(app.getByText(expectedText).first()).toBeVisible();
      await inspect(screenName);
    });
  async function inspectChildScreen(
    buttonName: string | RegExp,
    screenName: string,
    expectedText: string,
  ) {
    await app.getByRole('button', buttonName).first().click();
    await inspectScreen(screenName, expectedText);
    await app.pressButton('Back');
  }

  await inspectScreen('Today', 'All done');

  await app.openTab('Shelf');
  for (const view of ['Gallery', 'List', 'Shelf']) {
    await app.selectOption(view);
    await expect(app.getByRole('radio', view)).toBeChecked();
    await inspectScreen(`${view} view`, 'Figaro');
  }

  await app.pressButton('Add a plant');
  await inspectScreen('Add plant', 'Take a photo');
  await inspectChildScreen('Search by name', 'Species search', 'Popular plants');
  await inspectChildScreen('Pick a type', 'Plant type picker', 'Succulent');
  await app.pickPhoto('Take a photo', picture);
  await inspectScreen('Identify results', 'Monstera deliciosa');
  await app.relaunch();

  await app.openTab('Shelf');
  await app.pressButton(`${nickname}, toxic to pets`);
  await inspectScreen('Plant detail', 'Care basics');
  await inspectChildScreen('Edit plant', 'Plant form', 'Illustration');
  await inspectChildScreen('See all care history', 'Care history', 'Watered');
  await app.getByRole('button', 'Add entry').first().click();
  await app.pickPhoto('Gallery', picture);
  await expect(app.getByRole('button', 'Remove photo')).toBeVisible();
  await inspectScreen('Journal entry', 'What happened?');
  await app.pressButton('Save');
  await app.pressButton(/^Open photo/);
  await inspectScreen('Journal photos', /^New leaf, /);
  await app.relaunch();

  await app.openTab('Schedules');
  await inspectScreen('Schedules', 'Tropicals');
  await app.selectOption('Calendar');
  await inspectScreen('Calendar', 'January 2027');
  await app.pressButton('Add a schedule');
  await inspectScreen('Schedule form', 'Repeat every');
  await app.selectOption('One plant');
  await inspectChildScreen(/^Plant: /, 'Scope picker', 'Figaro');
  await app.relaunch();

  await app.openTab('Settings');
  await inspectScreen('Settings', 'Theme');
  await inspectChildScreen(/^Rooms & Collections/, 'Groups', 'Kitchen');
  await inspectChildScreen(/^About/, 'About', 'Credits');
  await app.pressButton(/^Account/);
  await inspectScreen('Account', 'Back up your plants');
  await inspectChildScreen('Sign in or create account', 'Sign in', 'Email address');
}
