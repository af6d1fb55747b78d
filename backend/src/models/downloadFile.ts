import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';

const IDLE_TIMEOUT_MS = 10_000;

export interface DownloadOptions {
  onProgress?: (receivedBytes: number, totalBytes: number) => void;
  signal?: AbortSignal;
  /** The longest wait for the response headers, and for each chunk after them. */
  idleTimeoutMs?: number;
}

export async function downloadFile(
  { url, byteLength }: { url: string; byteLength: number },
  outputPath: string,
  { onProgress, signal, idleTimeoutMs = IDLE_TIMEOUT_MS }: DownloadOptions,
): Promise<void> {
  const timeoutController = new AbortController();
  const idleTimer = setTimeout(
    () => timeoutController.abort(new Error(`no data arrived for ${idleTimeoutMs} ms`)),
    idleTimeoutMs,
  );
  const signals = signal ? [signal, timeoutController.signal] : [timeoutController.signal];

  async function* trackProgress(chunks: AsyncIterable<Uint8Array>) {
    let receivedBytes = 0;
    for await (const chunk of chunks) {
      idleTimer.refresh();
      receivedBytes += chunk.length;
      if (receivedBytes > byteLength) throw new Error(`the response exceeds ${byteLength} bytes`);
      onProgress?.(receivedBytes, byteLength);
      yield chunk;
    }
  }

  try {
    const response = await fetch(url, { signal: AbortSignal.any(signals) });
    if (!response.ok || !response.body) throw new Error(`HTTP status ${response.status}`);
    await pipeline(trackProgress(response.body), createWriteStream(outputPath));
  } finally {
    clearTimeout(idleTimer);
    timeoutController.abort();
  }
}
