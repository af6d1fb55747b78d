import { SYNC_MAX_BODY_BYTES, SYNC_PAGE_MAX_RECORDS, takeSyncPage } from '../syncPage';

describe('takeSyncPage', () => {
  it('stops at the record limit', () => {
    const records = Array.from({ length: SYNC_PAGE_MAX_RECORDS + 1 }, (_, index) => ({ index }));

    expect(takeSyncPage(records)).toEqual(records.slice(0, -1));
  });

  it('keeps a page of three-byte characters within the body limit', () => {
    const records = Array(SYNC_PAGE_MAX_RECORDS).fill({ note: '葉'.repeat(16_000) });

    const page = takeSyncPage(records);

    expect(page.length).toBeGreaterThan(0);
    expect(Buffer.byteLength(JSON.stringify(page))).toBeLessThan(SYNC_MAX_BODY_BYTES);
  });
});
