import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const BUILT_COMMAND = fileURLToPath(
  new URL('../../../dist/bin/flatmate.js', import.meta.url),
);

function environmentWith(settings) {
  if (!settings.DATA_DIR) throw new Error('A test must name its own DATA_DIR');
  return {
    PATH: process.env.PATH,
    PORT: '0',
    RATE_LIMIT_PER_MINUTE: '100000000',
    TRUST_PROXY: '127.0.0.1',
    ...settings,
  };
}

/** Runs the `flatmate` command to its end. */
export function runFlatmate(
  args,
  settings,
  command = BUILT_COMMAND,
): Promise<{ code: number; output: string }> {
  return new Promise((resolve) => {
    execFile(
      process.execPath,
      [command, ...args],
      { env: environmentWith(settings) },
      (error, stdout, stderr) =>
        resolve({ code: Number(error?.code ?? 0), output: stdout + stderr }),
    );
  });
}

export function launchFlatmate(args, settings, command = BUILT_COMMAND) {
  return spawn(process.execPath, [command, ...args], {
    env: environmentWith(settings),
    stdio: ['ignore', 'pipe', 'pipe'],
  });
}

/** Starts the `flatmate` command, and waits until it prints its address. */
export async function spawnServer(settings, command = BUILT_COMMAND) {
  const child = launchFlatmate([], settings, command);
  const exited = once(child, 'close');
  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => {
        output += chunk;
        const address = /running at (\S+)\/app\//.exec(output);
        if (address) resolve(address[1]!);
      });
    }
    exited.then(() => reject(new Error(output)));
  });
  return {
    url,
    pid: child.pid,
    output: () => output,
    /** Resolves with the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}
