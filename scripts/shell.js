import { spawnSync } from 'node:child_process';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));
export const MOBILE = join(ROOT, 'mobile');

/** Runs a command line in view of the user, and stops this process if it fails. */
export function run(commandLine, { cwd = ROOT, env } = {}) {
  const options = { cwd, env: { ...process.env, ...env }, stdio: 'inherit', shell: true };
  const { status } = spawnSync(commandLine, options);
  if (status !== 0) process.exit(status ?? 1);
}

/** Runs Expo's command line. An export needs no account and no network, and is not signed. */
export const expo = (args, env) =>
  run(`npx expo ${args}`, {
    cwd: MOBILE,
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      APPLE_TEAM_ID: 'UNSIGNED',
      ...env,
    },
  });
