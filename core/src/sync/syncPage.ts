export const SYNC_PAGE_MAX_RECORDS = 1000;
export const SYNC_MAX_BODY_BYTES = 4 * 1024 * 1024;

/** A UTF-16 code unit takes at most three bytes in UTF-8; the fourth quarter covers the envelope. */
const PAGE_MAX_CODE_UNITS = SYNC_MAX_BODY_BYTES / 4;

/** Returns the longest prefix of `records` that fits in one sync request or response. */
export function takeSyncPage<Item>(records: readonly Item[]): Item[] {
  const page: Item[] = [];
  let codeUnitCount = 0;
  for (const record of records.slice(0, SYNC_PAGE_MAX_RECORDS)) {
    codeUnitCount += JSON.stringify(record).length;
    if (codeUnitCount > PAGE_MAX_CODE_UNITS) break;
    page.push(record);
  }
  return page;
}
