import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { type IncomingMessage, request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';

import { startMailSink } from '../../dev/server/mailSink';
import { dropDatabase, ensureDatabase } from '../../dev/server/postgres';
import { stopProcess } from '../../dev/server/processes';
import { buildServerEnvironment, launchServer, probePort, runServerCommand } from '../../dev/server/serverProcess';
import type { components } from '../../src/api/schema';

type SignInResult = components['schemas']['SignInResult'];

const HOST = '127.0.0.1';
const MAIL_POLL_INTERVAL_MS = 20;
const MAX_MAIL_POLL_COUNT = 1_000;
const RAISED_RATE_LIMITS = {
  SHEAF_HOURLY_CODES_PER_EMAIL: '100000',
  SHEAF_HOURLY_CODES_PER_CLIENT: '100000',
  SHEAF_HOURLY_SIGN_INS_PER_CLIENT: '100000',
};

interface ServerOptions {
  /** Settings to override, such as SHEAF_ACCOUNT_QUOTA_BYTES. Rate limits are raised by default. */
  environment?: Record<string, string>;
  workerCount?: number;
}

interface ServerBackup {
  dumpPath: string;
  storageDirectory: string;
}

export interface TestServer {
  url: string;
  /** With one worker, this is the worker's process. */
  getProcessId(): number | undefined;
  /** Waits for the next unread code that was mailed to `email`. */
  readCode(email: string): Promise<string>;
  /** Requests a code, reads it from the SMTP sink and exchanges it for a token. */
  signIn(email: string): Promise<SignInResult>;
  createBackup(): Promise<ServerBackup>;
  /** Restores as docs/server.md describes, new epochs included, and restarts on the same URL. */
  restoreBackup(backup: ServerBackup): Promise<void>;
  /** Stops the server and removes its database and files. */
  stop(): Promise<void>;
}

const runProgram = promisify(execFile);

/** Uses node:http because Jest's React Native environment replaces the global fetch. */
async function postJson(url: string, body: object): Promise<string> {
  const headers = { 'Content-Type': 'application/json' };
  const outgoing = request(url, { method: 'POST', headers, agent: false });
  const [response] = (await once(outgoing.end(JSON.stringify(body)), 'response')) as [IncomingMessage];
  const responseText = await text(response);
  if (response.statusCode !== 200 && response.statusCode !== 204) {
    throw new Error(`POST ${url} returned ${response.statusCode}: ${responseText}`);
  }
  return responseText;
}

/** Starts the real server on a free loopback port, with its own database, files and SMTP sink. */
export async function startServer(options: ServerOptions = {}): Promise<TestServer> {
  const databaseName = `sheaf_test_${randomUUID().replaceAll('-', '')}`;
  const databaseUrl = await ensureDatabase(databaseName);
  const temporaryDirectory = await mkdtemp(join(tmpdir(), 'sheaf-server-'));
  const storageDirectory = join(temporaryDirectory, 'storage');
  const unreadMails: { email: string; code: string }[] = [];
  const mailSink = await startMailSink((email, code) => unreadMails.push({ email, code }));

  async function releaseResources(): Promise<void> {
    await mailSink.stop();
    await dropDatabase(databaseName);
    await rm(temporaryDirectory, { recursive: true });
  }

  const environment = {
    ...buildServerEnvironment({ databaseUrl, storageDirectory, smtpPort: mailSink.port }),
    ...RAISED_RATE_LIMITS,
    ...options.environment,
  };
  const port = await probePort(HOST, 0);
  const url = `http://${HOST}:${port}`;
  const listenOptions = { host: HOST, port, workerCount: options.workerCount ?? 1 };
  let serverProcess = await runServerCommand('migrate', environment)
    .then(() => launchServer(listenOptions, environment))
    .catch(async (error: unknown) => {
      await releaseResources();
      throw error;
    });

  async function readCode(email: string): Promise<string> {
    for (let pollCount = 0; pollCount < MAX_MAIL_POLL_COUNT; pollCount++) {
      const mail = unreadMails.find((unread) => unread.email === email.trim().toLowerCase());
      if (mail) {
        unreadMails.splice(unreadMails.indexOf(mail), 1);
        return mail.code;
      }
      await sleep(MAIL_POLL_INTERVAL_MS);
    }
    throw new Error(`No sign-in code was mailed to ${email}.`);
  }

  return {
    url,
    readCode,
    getProcessId: () => serverProcess.pid,
    async signIn(email) {
      await postJson(`${url}/auth/codes`, { email });
      const code = await readCode(email);
      return JSON.parse(await postJson(`${url}/auth/session`, { email, code }));
    },
    async createBackup() {
      const directory = await mkdtemp(join(temporaryDirectory, 'backup-'));
      const backup = {
        dumpPath: join(directory, 'database.dump'),
        storageDirectory: join(directory, 'storage'),
      };
      await runProgram('pg_dump', ['--format=custom', `--file=${backup.dumpPath}`, databaseUrl]);
      await cp(storageDirectory, backup.storageDirectory, { recursive: true });
      return backup;
    },
    async restoreBackup(backup) {
      await stopProcess(serverProcess);
      await dropDatabase(databaseName);
      await ensureDatabase(databaseName);
      await runProgram('pg_restore', ['--no-owner', `--dbname=${databaseUrl}`, backup.dumpPath]);
      await rm(storageDirectory, { recursive: true });
      await cp(backup.storageDirectory, storageDirectory, { recursive: true });
      await runServerCommand('replace-sync-epochs', environment);
      serverProcess = await launchServer(listenOptions, environment);
    },
    async stop() {
      await stopProcess(serverProcess);
      await releaseResources();
    },
  };
}
