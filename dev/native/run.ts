import { spawnSync } from 'node:child_process';

/** Returns a program's output, or throws with all that it printed. */
export function run(program: string, ...args: string[]) {
  const { status, error, stdout, stderr } = spawnSync(program, args, {
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  if (status !== 0) {
    throw (
      error ?? new Error(`${program} ${args[0]} failed\n${stdout}${stderr}`)
    );
  }
  return stdout;
}
