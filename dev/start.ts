/** `npm run dev`: the sync server, the stand-in AI endpoint and Expo. Arguments go to Expo. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

import { stopProcess } from './server/processes';
import { startDevelopmentServer } from './server/startDevelopmentServer';

const PROJECT_DIRECTORY = join(__dirname, '..');

function waitForTerminationSignal(): Promise<void> {
  return new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve());
  });
}

async function runDevelopmentEnvironment(expoArguments: string[]): Promise<void> {
  let isTerminating = false;
  const termination = waitForTerminationSignal().then(() => {
    isTerminating = true;
  });

  const stopServer = await startDevelopmentServer().catch((error: Error) => {
    if (isTerminating) return;
    console.warn(`\nThe sync server did not start. The app runs without it.\n${error.message}\n`);
  });

  if (!isTerminating) {
    const assistant = spawn(process.execPath, ['--import=tsx', 'dev/assistant/serve.ts'], {
      cwd: PROJECT_DIRECTORY,
      stdio: ['ignore', 'inherit', 'inherit'],
    });
    // Expo owns the terminal. In raw mode it receives Ctrl-C as a key press and exits.
    const expo = spawn(
      process.execPath,
      [require.resolve('expo/bin/cli'), 'start', 'dev', '--dev-client', ...expoArguments],
      { cwd: PROJECT_DIRECTORY, stdio: 'inherit' },
    );
    await Promise.race([termination, once(expo, 'exit')]);
    process.exitCode = expo.exitCode ?? 0;
    await Promise.all([stopProcess(expo), stopProcess(assistant)]);
  }
  await stopServer?.();
}

void runDevelopmentEnvironment(process.argv.slice(2));
