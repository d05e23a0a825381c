// Usage: node backend/test/support/withPostgres.js <command...>
// Runs the command with TEST_DATABASE_URL set to a throwaway cluster.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { startCluster } from './cluster.js';

const [command, ...options] = process.argv.slice(2);
if (!command) throw new Error('Give the command to run');

const cluster = await startCluster();
try {
  const env = { ...process.env, TEST_DATABASE_URL: cluster.url };
  const child = spawn(command, options, { env, stdio: 'inherit' });
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => child.kill(signal));
  const [code] = await once(child, 'exit');
  process.exitCode = code ?? 1;
} finally {
  await cluster.stop();
}
