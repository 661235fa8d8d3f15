import { EventEmitter } from 'node:events';
import { setTimeout } from 'node:timers/promises';

import pg from 'pg';

import type { Config } from '../config';
import { CONNECTION_TIMEOUT_MS, type Database } from '../database/database';
import { sendWrite } from '../database/textStatements';
import type { Logger } from '../logger';
import type { ChangeNotifier } from './changeNotifier';
import { createPayloadDecoder, encodePayloads } from './notificationPayloads';
import type { ServerEvent } from './serverEvents';

const CHANNEL = 'tiedown_events';
const NOTIFY_ALL = 'SELECT pg_notify($1, payload) FROM unnest($2::text[]) payload';
const RECONNECT_DELAY_MS = 500;
const KEEP_ALIVE_DELAY_MS = 30_000;

interface NotifierOptions {
  config: Pick<Config, 'databaseUrl'>;
  database: Database;
  logger: Logger;
}

/** Opens a notifier on LISTEN/NOTIFY. It listens on its own connection, and reopens a lost one. */
export async function openPostgresChangeNotifier(
  options: NotifierOptions,
): Promise<ChangeNotifier> {
  const { config, database, logger } = options;
  const emitter = new EventEmitter<{ event: [ServerEvent] }>();
  let client: pg.Client;
  let isClosed = false;

  async function startListening(): Promise<void> {
    const decodePayload = createPayloadDecoder();

    client = new pg.Client({
      connectionString: config.databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    });
    client.on('notification', ({ payload = '' }) => {
      for (const event of decodePayload(payload)) emitter.emit('event', event);
    });
    client.on('error', (error) => logger.warn(error, 'LISTEN connection lost'));
    // `end` follows both a lost connection and a failed attempt to connect.
    client.once('end', () => void resumeListening());

    await client.connect();
    await client.query(`LISTEN ${CHANNEL}`);
  }

  async function resumeListening(): Promise<void> {
    await setTimeout(RECONNECT_DELAY_MS, undefined, { ref: false });
    if (isClosed) return;

    try {
      await startListening();
      emitter.emit('event', { type: 'reconnected' });
    } catch (error) {
      logger.debug(error, 'LISTEN connection attempt failed');
    }
  }

  await startListening();

  return {
    async publishEvents(events, transaction = database) {
      if (events.length === 0) return;

      await sendWrite(transaction, NOTIFY_ALL, [CHANNEL, encodePayloads(events)]);
    },
    subscribe(listener) {
      emitter.on('event', listener);
    },
    async close() {
      isClosed = true;
      await client.end();
    },
  };
}
