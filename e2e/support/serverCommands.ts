import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { getDatabaseUrl, ROOT_DIRECTORY } from './environment';

/** Run `python -m` with `moduleArguments`, on the database of the API under test. */
export async function runServerModule(
  ...moduleArguments: string[]
): Promise<void> {
  await promisify(execFile)('.venv/bin/python', ['-m', ...moduleArguments], {
    cwd: path.join(ROOT_DIRECTORY, 'server'),
    env: { ...process.env, DATABASE_URL: getDatabaseUrl('e2e') },
  });
}

export function createAdministrator(email: string): Promise<void> {
  return runServerModule('typer', 'damla.cli', 'run', 'create-admin', email);
}
