import { putPlant, putSchedule } from '../../../../../test/support/editBuilders';
import { createReminderHarness } from '../../../../../test/support/reminderHarness';

async function listPendingTexts(nicknames: string[], types = ['water']) {
  const { scheduler } = await createReminderHarness([
    ...nicknames.map(nickname => putPlant({ nickname })),
    ...types.map(type => putSchedule({ type, seasonal: false, timeOfDay: '18:00' })),
  ]);
  return scheduler.pending.map(({ title, body }) => `${title}: ${body}`);
}

test('a plant reminder names the plant, its care types and how long it is overdue', async () => {
  const texts = await listPendingTexts(['Fern'], ['water', 'feed', 'rotate']);
  expect(texts.slice(0, 3)).toEqual([
    'Fern needs you: Time to water, feed and rotate.',
    'Fern needs you: Time to water, feed and rotate. Waiting since yesterday.',
    'Fern needs you: Time to water, feed and rotate. Waiting for 2 days.',
  ]);
});

test('a short summary names every plant', async () => {
  const texts = await listPendingTexts(['Fern', 'Ivy', 'Palm']);
  expect(texts.at(-1)).toBe('3 plants need you: Time to water Fern, Ivy and Palm.');
});

test('a summary names every care type that Done logs', async () => {
  const texts = await listPendingTexts(['Fern', 'Ivy'], ['water', 'rotate']);
  expect(texts.at(-1)).toBe('2 plants need you: Time to water and rotate Fern and Ivy.');
});

test('a long summary counts the plants that it does not name', async () => {
  const texts = await listPendingTexts([...'ABCDEFGHIJKL']);
  expect(texts.at(-1)).toBe('12 plants need you: Time to water A, B, C, D and 8 more.');
});

test.each(['{{care}}', '$t(and)', '$& <b>'])('the nickname %s stays text', async nickname => {
  const texts = await listPendingTexts([nickname, 'Ivy']);
  expect(texts[0]).toBe(`${nickname} needs you: Time to water.`);
  expect(texts.at(-1)).toBe(`2 plants need you: Time to water ${nickname} and Ivy.`);
});

test('a nickname that equals a later placeholder of a summary stays text', async () => {
  const texts = await listPendingTexts(['{{unlistedCount}}', ...'BCDEF']);
  expect(texts.at(-1)).toContain('Time to water {{unlistedCount}}, B, C, D and 2 more.');
});
