import { createTestDatabase } from '../../../../test/support/testDatabase';
import { openDatabase } from '../dataSource';

let database;
beforeEach(async () => {
  database = await createTestDatabase();
});
afterEach(() => database.drop());

const openTestDatabase = () => openDatabase({ DATABASE_URL: database.url, DATABASE_POOL_SIZE: 2 });

describe('openDatabase', () => {
  it('migrates once when several instances start together', async () => {
    const dataSources = await Promise.all([
      openTestDatabase(),
      openTestDatabase(),
      openTestDatabase(),
    ]);

    const rows = await dataSources[0].query('SELECT name FROM migrations');

    await Promise.all(dataSources.map(dataSource => dataSource.destroy()));
    expect(rows).toHaveLength(dataSources[0].migrations.length);
  });

  it('creates the tables and columns that the entities declare', async () => {
    const dataSource = await openTestDatabase();

    const { upQueries } = await dataSource.driver.createSchemaBuilder().log();

    await dataSource.destroy();
    // Indexes and constraints are declared only in migrations.
    const differences = upQueries.filter(({ query }) => !/DROP (INDEX|CONSTRAINT)/.test(query));
    expect(differences).toEqual([]);
  });
});
