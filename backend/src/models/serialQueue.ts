import { ApiError } from '../http/apiError';

interface QueueLimits {
  /** The most tasks that may wait behind the running one. */
  maxWaitingCount: number;
  retryAfterSeconds: number;
}

/** Runs tasks one at a time in order of arrival. */
export class SerialQueue {
  private readonly waitingTasks = new Set<() => void>();
  private isRunning = false;

  constructor(private readonly limits: QueueLimits) {}

  /** Throws `server_busy` when the queue is full. Aborting `signal` removes a waiting task. */
  async run<Result>(task: () => Promise<Result>, signal?: AbortSignal): Promise<Result> {
    signal?.throwIfAborted();
    if (this.isRunning) await this.waitUntilDequeued(signal);
    this.isRunning = true;
    try {
      return await task();
    } finally {
      this.startNextTask();
    }
  }

  private waitUntilDequeued(signal?: AbortSignal): Promise<void> {
    const { maxWaitingCount, retryAfterSeconds } = this.limits;
    if (this.waitingTasks.size >= maxWaitingCount) {
      throw new ApiError(
        'server_busy',
        `The server is busy: ${maxWaitingCount} photos are queued.`,
        {
          retryAfterSeconds,
        },
      );
    }
    return new Promise((resolve, reject) => {
      this.waitingTasks.add(resolve);
      signal?.addEventListener('abort', () => {
        if (this.waitingTasks.delete(resolve)) reject(signal.reason);
      });
    });
  }

  private startNextTask(): void {
    const [startTask] = this.waitingTasks;
    if (startTask) {
      this.waitingTasks.delete(startTask);
      startTask();
    } else {
      this.isRunning = false;
    }
  }
}
