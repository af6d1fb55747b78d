import { signInByEmail } from '../../../../test/support/accountClient';
import { setUpTestServer } from '../../../../test/support/sharedTestServer';
import { buildRooms } from '../../../../test/support/syncRecords';
import { readRevisionRange, readStoredVersions, writeRecords } from '../record.repository';

const PAGE_SIZE = 1000;
const records = buildRooms(5 * PAGE_SIZE);

describe.each([
  ['without table statistics', false],
  ['with statistics that predate the account', true],
])('%s', (_description, isAnalyzed) => {
  const server = setUpTestServer();
  let accountId: string;

  async function createFilledAccount() {
    const { id } = (await signInByEmail(server)).session.account;
    await writeRecords(server.dataSource.manager, id, records, 1);
    return id;
  }

  function countRowsRead(operation) {
    const sql = `SELECT seq_tup_read + idx_tup_fetch AS count
      FROM pg_stat_xact_user_tables WHERE relname = 'records'`;
    return server.dataSource.transaction(async manager => {
      const [before] = await manager.query(sql);
      await operation(manager);
      const [after] = await manager.query(sql);
      return after.count - before.count;
    });
  }

  beforeAll(async () => {
    await createFilledAccount();
    if (isAnalyzed) await server.dataSource.query('ANALYZE records');
    accountId = await createFilledAccount();
  });

  it('a push reads only the rows of its page', async () => {
    const page = records.slice(0, PAGE_SIZE);

    expect(await countRowsRead(manager => readStoredVersions(manager, accountId, page))).toBe(
      PAGE_SIZE,
    );
  });

  it('a pull reads only the rows of its page', async () => {
    const range = { after: 0, through: records.length, limit: PAGE_SIZE };

    // The planner itself reads a few rows to estimate the range.
    expect(
      await countRowsRead(manager => readRevisionRange(manager, accountId, range)),
    ).toBeLessThan(PAGE_SIZE + 10);
  });
});
