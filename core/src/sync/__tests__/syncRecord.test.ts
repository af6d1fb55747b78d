import fc from 'fast-check';

import { buildJournalEntry, buildRoom } from '../../../../test/support/syncRecords';
import { parseSyncRecord } from '../syncRecord';

describe('parseSyncRecord', () => {
  it('names the kind, id and field of an invalid record', () => {
    const room = buildRoom({ name: '' });

    expect(parseSyncRecord(room)).toEqual({
      isValid: false,
      rejection: { kind: 'room', id: room.record.id, message: expect.stringMatching(/^name: /) },
    });
  });

  it('rejects any other JSON value without throwing', () => {
    fc.assert(
      fc.property(fc.jsonValue(), value => {
        expect(parseSyncRecord(value).isValid).toBe(false);
        expect(parseSyncRecord({ kind: 'plant', record: value }).isValid).toBe(false);
      }),
    );
  });

  it('leaves a parsed record unchanged, so the server stores what the device stored', () => {
    const unit = fc.constantFrom('e', ' ', '\n', '\0', '\u0301', '\u200B', '\uD83E', '\uDEB4');

    fc.assert(
      fc.property(fc.string({ unit }), note => {
        const { taggedRecord } = parseSyncRecord(buildJournalEntry({ note }));
        expect(parseSyncRecord(taggedRecord)).toEqual({ isValid: true, taggedRecord });
      }),
    );
  });
});
