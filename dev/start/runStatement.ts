import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 5_000;

/** Runs `statement` on a connection of its own. */
export async function runStatement(url: URL, statement: string): Promise<void> {
  const client = new pg.Client({
    connectionString: url.href,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });

  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}
