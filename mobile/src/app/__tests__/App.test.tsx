import '../../../../test/fakes/keyboardNativeModule';

import { render, screen, userEvent } from '@testing-library/react-native';
import { Component } from 'react';
import { AccessibilityInfo } from 'react-native';

import { createSampleShelfEdits } from '../../../../test/support/sampleShelf';
import { createTestStore } from '../../../../test/support/testServices';
import { updateDeviceSettings } from '../../store';
import { App } from '../App';

const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

jest.useFakeTimers();

// The preset's views are class components with no view tag, which the keyboard library requires.
Object.assign(Component.prototype, { _nativeTag: 1 });

/** Renders with React Native's own components, which the browser flows replace with DOM ones. */
async function renderApp() {
  const { store, services } = await createTestStore(createSampleShelfEdits());
  await store.dispatch(updateDeviceSettings({ hasCompletedOnboarding: true }));
  render(<App services={services} store={store} windowMetrics={WINDOW_METRICS} />);
}

async function pressControls(labels) {
  for (const label of labels) await userEvent.press((await screen.findAllByLabelText(label))[0]);
}

/** A string outside `Text` is harmless in a browser and an error on a phone. */
function listStringsOutsideText() {
  const views = screen.root.findAll(node => node.type === 'View');
  return views.flatMap(view => view.children.filter(child => typeof child === 'string'));
}

test.each([
  ['Today', [], 'Living room'],
  ['Plant form', ['Shelf', 'Add a plant', 'Pick a type', /^Fern/], 'Water schedule'],
  ['Species search', ['Shelf', 'Add a plant', 'Search by name'], 'Popular plants'],
  ['Plant detail', [/^Water Figaro/], 'Care basics'],
  ['Calendar', ['Schedules', 'Calendar'], 'January 2027'],
  ['Schedule form', ['Schedules', 'Add a schedule'], 'Repeat every'],
  ['Groups', ['Settings', /^Rooms & Collections/], 'New room'],
  ['Sign in', ['Settings', /^Account/, 'Sign in or create account'], 'Email address'],
])('%s renders with native components', async (_screenName, controlLabels, expectedText) => {
  await renderApp();

  await pressControls(controlLabels);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(listStringsOutsideText()).toEqual([]);
});

describe.each([
  ['sheet', 'Log care', 'Close'],
  ['confirmation', /^Delete/, 'Cancel'],
])('a %s', (_overlayName, openLabel, closeLabel) => {
  beforeEach(async () => {
    await renderApp();
    await pressControls([/^Water Figaro/, openLabel]);
  });

  test('hides the screen from screen readers while it is open', () => {
    expect(screen.queryByText('Care basics')).toBeNull();
  });

  test('exposes the screen to screen readers once it is closed', async () => {
    await pressControls([closeLabel]);
    expect(screen.getByText('Care basics')).toBeOnTheScreen();
  });
});

test('a field error is announced to screen readers', async () => {
  await renderApp();
  await pressControls(['Schedules', 'Add a schedule']);

  await userEvent.clear(screen.getByLabelText('Repeat every'));

  const errorText = await screen.findByRole('alert');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(errorText.props.children);
});
