// npm runs this after an install in a clone, and before it packs the project: for `npm pack`, and
// for an install from a git URL. Only a package needs the app built. An install applies the patches
// to the libraries, and so does the one that such a build begins with.
import { relative } from 'node:path';
import { ROOT, run } from './shell.js';

const { env } = process;
const isInstallHere =
  ['install', 'ci'].includes(env.npm_command) && !relative(ROOT, env.INIT_CWD).startsWith('..');

if (env.npm_config_global && !env.npm_config_install_links && isInstallHere) {
  // npm would link to its temporary clone and then delete that, leaving a command that is not there.
  console.error('baby-log: to install it globally from git or a folder, add --install-links');
  process.exit(1);
}

if (env.npm_config_global || !isInstallHere) {
  // These say where the package is going. The tools that build it belong in the clone.
  for (const name of ['global', 'prefix', 'install_links']) delete env[`npm_config_${name}`];
  // A tarball is passed on to others. An install can do without growth curves, and be repeated.
  if (['pack', 'publish'].includes(env.npm_command)) env.RELEASE = '1';
  await import('./build.js');
} else {
  run('patch-package --patch-dir mobile/patches --error-on-fail');
}
