import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

/** Runs `node` without the settings of this process, and collects stdout and stderr together. */
export function startNodeProcess(nodeArguments: string[], environment: NodeJS.ProcessEnv) {
  const { PATH, PGPASSWORD, HOME } = process.env;
  const child = spawn(process.execPath, nodeArguments, {
    env: { PATH, PGPASSWORD, HOME, ...environment },
  });
  const exitCode = once(child, 'close').then(([code]) => code);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', chunk => (output += chunk));

  return {
    exitCode,
    getOutput: () => output,
    async waitForOutput(pattern: RegExp) {
      while (!pattern.test(output)) {
        const hasExited = child.exitCode !== null || child.signalCode !== null;
        if (hasExited) throw new Error(`Exited before printing ${pattern}:\n${output}`);
        await sleep(20);
      }
      return output.match(pattern)!;
    },
    stop(signal: NodeJS.Signals = 'SIGKILL') {
      child.kill(signal);
      return exitCode;
    },
  };
}
