import type { Timestamp } from '@sunsill/core';

export interface Clock {
  getNow(): Timestamp;
  /** Returns the device's current IANA time zone. */
  getTimeZone(): string;
  /** Calls `listener` whenever the local day or time zone may have changed. */
  subscribe(listener: () => void): () => void;
}
