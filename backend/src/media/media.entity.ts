import { EntitySchema } from 'typeorm';

/**
 * A file and its records arrive in either order, so a row is in one of four states:
 *
 * | `referenceCount` | `byteCount` | State                                          |
 * | ---------------- | ----------- | ---------------------------------------------- |
 * | positive         | set         | stored                                         |
 * | positive         | null        | missing: clients are asked to upload it        |
 * | 0                | set         | unreferenced: released if no record follows    |
 * | 0                | null        | released: the file and the row await purging   |
 */
interface MediaFileRow {
  accountId: string;
  fileName: string;
  /** The number of references from live records. */
  referenceCount: number;
  byteCount: number | null;
  uploadedAt: Date | null;
}

export const MediaFileEntity = new EntitySchema<MediaFileRow>({
  name: 'media_files',
  columns: {
    accountId: { name: 'account_id', type: 'uuid', primary: true },
    fileName: { name: 'file_name', type: 'text', collation: 'C', primary: true },
    referenceCount: { name: 'reference_count', type: 'integer', default: 0 },
    byteCount: { name: 'byte_count', type: 'integer', nullable: true },
    uploadedAt: { name: 'uploaded_at', type: 'timestamptz', nullable: true },
  },
});
