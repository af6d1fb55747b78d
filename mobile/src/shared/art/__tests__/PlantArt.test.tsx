import { render } from '@testing-library/react-native';

import { PlantArt } from '../PlantArt';

function renderPlant(illustrationId, potId) {
  const view = render(<PlantArt illustrationId={illustrationId} potId={potId} size={56} />);
  return JSON.stringify(view.toJSON());
}

test('draws the selected illustration', () => {
  expect(renderPlant('aloe', 'basket')).not.toBe(renderPlant('cactus', 'basket'));
});

test('draws the selected pot', () => {
  expect(renderPlant('aloe', 'basket')).not.toBe(renderPlant('aloe', 'teacup'));
});

test.each(['unknown-id', 'constructor'])('draws the default illustration for the id %j', id => {
  expect(renderPlant(id, 'basket')).toBe(renderPlant('monstera', 'basket'));
});

test.each(['unknown-id', 'constructor'])('draws the default pot for the id %j', id => {
  expect(renderPlant('aloe', id)).toBe(renderPlant('aloe', 'terracotta'));
});
