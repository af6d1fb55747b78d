import { setImmediate } from 'node:timers/promises';

import { SerialQueue } from '../serialQueue';

let queue;

beforeEach(() => {
  queue = new SerialQueue({ maxWaitingCount: 2, retryAfterSeconds: 5 });
});

describe('SerialQueue', () => {
  it('runs tasks one at a time in order of arrival', async () => {
    const events = [];
    const runTask = name =>
      queue.run(async () => {
        events.push(`start ${name}`);
        await setImmediate();
        events.push(`end ${name}`);
      });

    await Promise.all(['a', 'b', 'c'].map(runTask));

    expect(events).toEqual(['start a', 'end a', 'start b', 'end b', 'start c', 'end c']);
  });

  it('refuses a task past the limit without waiting for the running one', async () => {
    for (let index = 0; index < 3; index++) queue.run(() => new Promise(() => {}));

    await expect(queue.run(setImmediate)).rejects.toMatchObject({
      code: 'server_busy',
      retryAfterSeconds: 5,
    });
  });

  it('never runs a task that is aborted while it waits', async () => {
    const controller = new AbortController();
    const task = jest.fn();
    const results = Promise.allSettled([
      queue.run(setImmediate),
      queue.run(task, controller.signal),
    ]);

    controller.abort();

    expect(await results).toMatchObject([{ status: 'fulfilled' }, { status: 'rejected' }]);
    expect(task).not.toHaveBeenCalled();
  });

  it('frees the capacity of aborted tasks at once', async () => {
    const controller = new AbortController();
    Promise.allSettled([1, 2, 3].map(() => queue.run(setImmediate, controller.signal)));

    controller.abort();

    await expect(queue.run(async () => 'result')).resolves.toBe('result');
  });

  it('continues after a task fails', async () => {
    const results = await Promise.allSettled([
      queue.run(() => Promise.reject(new Error('failed'))),
      queue.run(async () => 'result'),
    ]);

    expect(results).toMatchObject([{ status: 'rejected' }, { value: 'result' }]);
  });
});
