import type { BaseRecord } from '../records';

function sortObjectKeys(_key: string, value: unknown): unknown {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
  const entries = Object.entries(value).sort(([left], [right]) => (left < right ? -1 : 1));
  return Object.fromEntries(entries);
}

function serializeCanonically(record: BaseRecord): string {
  return JSON.stringify(record, sortObjectKeys);
}

/**
 * The merge rule: returns true if `incoming` wins over `stored`, another version of the same record.
 * The greater `updatedAt` wins; on a tie a live version beats a tombstone, then the greater
 * canonical JSON wins. This is a total order, so replicas converge whatever the order of arrival.
 */
export function shouldReplaceRecord(stored: BaseRecord | undefined, incoming: BaseRecord): boolean {
  if (!stored) return true;
  if (incoming.updatedAt !== stored.updatedAt) return incoming.updatedAt > stored.updatedAt;

  const isIncomingLive = incoming.deletedAt === null;
  const isStoredLive = stored.deletedAt === null;
  if (isIncomingLive !== isStoredLive) return isIncomingLive;
  return serializeCanonically(incoming) > serializeCanonically(stored);
}
