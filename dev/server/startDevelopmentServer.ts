import { join } from 'node:path';

import { startMailSink } from './mailSink';
import { ensureDatabase } from './postgres';
import { stopProcess } from './processes';
import { buildServerEnvironment, launchServer, probePort, runServerCommand } from './serverProcess';

/** All interfaces, so that a phone on the same network reaches the server. */
const HOST = '0.0.0.0';
const PORT = 8000;
const DATABASE_NAME = 'sheaf_dev';
const STORAGE_DIRECTORY = join(__dirname, '../data/server');

async function attachAdvice<Result>(step: Promise<Result>, advice: string): Promise<Result> {
  try {
    return await step;
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    const cause = message.trim().split('\n').at(-1) || code;
    throw new Error(`${advice}\n(${cause})`);
  }
}

/**
 * Migrates and starts the sync server with an SMTP sink that prints sign-in codes. Returns the
 * function that stops both, or rejects with a message that says what to do.
 */
export async function startDevelopmentServer(): Promise<() => Promise<void>> {
  await attachAdvice(
    runServerCommand('--help', process.env),
    "The server's packages are missing. Install Poetry, then run: poetry -C server install",
  );
  const databaseUrl = await attachAdvice(
    ensureDatabase(DATABASE_NAME),
    'PostgreSQL is not reachable. Install and start it. Unless it accepts the role "postgres" on\n' +
      '127.0.0.1:5432, set SHEAF_POSTGRES_URL=postgresql://USER:PASSWORD@HOST:PORT/postgres',
  );
  await attachAdvice(probePort(HOST, PORT), `Stop the other program that uses port ${PORT}.`);

  const mailSink = await startMailSink((email, code) =>
    console.log(`\nSign-in code for ${email}: ${code}\n`),
  );
  try {
    const environment = buildServerEnvironment({
      databaseUrl,
      storageDirectory: STORAGE_DIRECTORY,
      smtpPort: mailSink.port,
    });
    await runServerCommand('migrate', environment);
    const server = await launchServer({ host: HOST, port: PORT, workerCount: 1 }, environment);
    console.log(`Sync server: http://localhost:${PORT} (sign-in codes are printed here)`);
    return async () => {
      await stopProcess(server);
      await mailSink.stop();
    };
  } catch (error) {
    await mailSink.stop();
    throw error;
  }
}
