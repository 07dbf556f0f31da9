import { Client, escapeIdentifier } from 'pg';

const CONNECT_TIMEOUT_MS = 5_000;

/** The address of a local PostgreSQL, as a role that may create databases. */
const POSTGRES_URL =
  process.env.SHEAF_POSTGRES_URL ?? 'postgresql://postgres@127.0.0.1:5432/postgres';

async function withConnection(operation: (client: Client) => Promise<unknown>): Promise<void> {
  const client = new Client({
    connectionString: POSTGRES_URL,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  await client.connect();
  try {
    await operation(client);
  } finally {
    await client.end();
  }
}

/** Creates the database unless it exists, and returns its URL. */
export async function ensureDatabase(name: string): Promise<string> {
  await withConnection(async (client) => {
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [name]);
    if (rowCount === 0) await client.query(`CREATE DATABASE ${escapeIdentifier(name)}`);
  });
  return POSTGRES_URL.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);
}

export async function dropDatabase(name: string): Promise<void> {
  await withConnection((client) =>
    client.query(`DROP DATABASE IF EXISTS ${escapeIdentifier(name)} WITH (FORCE)`),
  );
}
