import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateTables1799366400000 implements MigrationInterface {
  readonly name = 'CreateTables1799366400000';

  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      -- Unlogged: counting a request costs no disk flush, and a crash only resets the counters.
      CREATE UNLOGGED TABLE rate_limits (
        key text PRIMARY KEY,
        points integer NOT NULL,
        expire bigint
      );
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE rate_limits');
  }
}
