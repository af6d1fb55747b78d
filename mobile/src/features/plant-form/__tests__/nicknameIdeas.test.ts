import { MONSTERA } from '../../../../../test/support/speciesProfiles';
import { listNicknameIdeas } from '../nicknameIdeas';

test('ideas for the genus precede those for the plant type', () => {
  expect(listNicknameIdeas(MONSTERA, new Set(), 0)).toEqual(['Monty', 'Gruyère', 'Leif']);
});

test('nicknames in use are omitted', () => {
  expect(listNicknameIdeas(MONSTERA, new Set(['gruyere']), 0)).not.toContain('Gruyère');
});

test('the page index wraps around', () => {
  const fern = { scientificName: null, plantType: 'fern' } as const;
  expect(listNicknameIdeas(fern, new Set(), 4)).toEqual(['Fernando', 'James Frond', 'Fernanda']);
});
