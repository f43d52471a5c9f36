import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { constants, setPriority } from 'node:os';
import { MINUTE } from '@hct/domain/time';

const TIME_LIMIT = 2 * MINUTE;
const IDLE_LIMIT = 10 * MINUTE;

export type Background<Input, Output> = { run(input: Input): Promise<Output>; stop(): void };

/**
 * Runs a module that calls `serve` in a process of its own, one input at a time and at low priority, so that neither
 * its work nor its crash can hold up an alert. The process starts when needed and leaves when idle.
 */
export function inBackground<Input, Output>(module: URL): Background<Input, Output> {
  let child: ChildProcess | undefined;
  let queue: Promise<unknown> = Promise.resolve();
  let limit: NodeJS.Timeout | undefined;
  let isStopped = false;

  function endAfter(delay: number): void {
    clearTimeout(limit);
    limit = setTimeout(end, delay).unref();
  }

  function end(): void {
    child?.kill('SIGKILL');
    child = undefined;
  }

  async function runNow(input: Input): Promise<Output> {
    if (isStopped) throw new Error('The background process was stopped.');
    if (!child?.connected) {
      child = fork(module, {
        execArgv: ['--import', 'tsx'],
        cwd: new URL('.', module),
        serialization: 'advanced',
        stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
      });
      if (child.pid) setPriority(child.pid, constants.priority.PRIORITY_BELOW_NORMAL);
    }
    const exited = new AbortController();
    const abort = (): void => exited.abort();
    const running = child.once('exit', abort);
    endAfter(TIME_LIMIT);
    try {
      running.send({ input });
      const [{ output }] = await once(running, 'message', { signal: exited.signal });
      return output;
    } finally {
      running.off('exit', abort);
      endAfter(IDLE_LIMIT);
    }
  }

  return {
    run(input) {
      const result = queue.then(() => runNow(input));
      queue = result.catch(() => undefined);
      return result;
    },
    stop() {
      isStopped = true;
      end();
    },
  };
}

/** The other side of `inBackground`. An error ends the process, and the next input starts a fresh one. */
export function serve<Input, Output>(work: (input: Input) => Promise<Output>): void {
  process.on('message', async ({ input }: { input: Input }) => {
    try {
      process.send!({ output: await work(input) });
    } catch (error) {
      console.error(`A meal photo could not be processed: ${(error as Error).message}`);
      process.exit(1);
    }
  });
}
