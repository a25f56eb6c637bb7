import { afterAll, afterEach, beforeAll } from 'vitest';
import { inTransaction } from '../src/db/database';
import { hashSecret } from '../src/members/secrets';
import { apiClient, signUp } from './api-client';
import { startStandIn } from './stand-in';

/** One server for a test file. Tests keep apart by signing up their own companies. */
export function useServer(options = {}) {
  let standIn;
  let clockIsSet = false;
  beforeAll(async () => {
    standIn = await startStandIn(options);
  });
  afterEach(async () => {
    if (clockIsSet) await standIn.setClock();
    clockIsSet = false;
  });
  afterAll(() => standIn.stop());

  return {
    get origin() {
      return standIn.origin;
    },
    get database() {
      return standIn.database;
    },
    /** Node's HTTP server, for a test that waits for a request to arrive or a client to leave. */
    get listener() {
      return standIn.listener;
    },
    signUp: (company?) => signUp(standIn.origin, company),
    client: (token?) => apiClient(standIn.origin, token),
    /** Holds until the end of the test. */
    setClock(instant) {
      clockIsSet = true;
      return standIn.setClock(instant);
    },
    /** SQL as the database's owner. */
    asOwner: (text) => standIn.database.connect((db) => db.script(text)),
    /** SQL as the runtime role with a session's token, and no route in between. */
    asRuntime: (token, text) =>
      inTransaction(
        standIn.database,
        (db) => db.script(text),
        `begin; set local role timesheet_runtime; set local app.token_hash = '${token ? hashSecret(token) : ''}'`,
      ),
  };
}
