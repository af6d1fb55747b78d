import { fork } from 'node:child_process';
import { once } from 'node:events';

import type { TestResources } from './testServer';

/** Starts a server instance in a child process, so that a test can end it with SIGKILL. */
export async function spawnTestServer({ environment }: TestResources) {
  const child = fork(require.resolve('./serverChild'), {
    execArgv: ['--import', 'tsx'],
    env: { ...process.env, ...environment },
  });
  const exit = once(child, 'exit');
  const [port] = await Promise.race([once(child, 'message'), exit]);
  if (child.exitCode !== null) throw new Error(`The server exited with code ${child.exitCode}`);

  return {
    port,
    url: `http://${environment.HOST}:${port}`,
    async kill() {
      child.kill('SIGKILL');
      await exit;
    },
  };
}
