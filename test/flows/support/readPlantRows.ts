import type { AppDriver } from './AppDriver';

export function readPlantRows({ page }: AppDriver) {
  return page.evaluate(() => window.preview.services.database.query('SELECT * FROM plants'));
}
