import { once } from 'node:events';
import { createServer } from 'node:net';
import { Client } from 'pg';

import {
  checkDatabaseServer,
  createDatabaseIfMissing,
  createTemporaryDatabase,
} from './database';

let database;

async function queryRows(statement) {
  const client = new Client(database.url);
  try {
    await client.connect();
    return (await client.query(statement)).rows;
  } finally {
    await client.end();
  }
}

describe('with a running server', () => {
  beforeEach(async () => {
    database = await createTemporaryDatabase();
  });
  afterEach(() => database.drop());

  it('drops a temporary database', async () => {
    await database.drop();
    await expect(queryRows('SELECT 1')).rejects.toThrow('does not exist');
  });

  it('passes the server check when the database does not exist', async () => {
    await database.drop();
    await expect(checkDatabaseServer(database.url)).resolves.toBeUndefined();
  });

  it('keeps the rows of an existing database', async () => {
    await queryRows('CREATE TABLE markers AS SELECT 1 AS id');
    await createDatabaseIfMissing(database.url);
    expect(await queryRows('SELECT id FROM markers')).toEqual([{ id: 1 }]);
  });
});

it.each([checkDatabaseServer, createDatabaseIfMissing])(
  '%p names DATABASE_URL when the connection is refused',
  async connectToServer => {
    const server = createServer().listen(0, '127.0.0.1');
    await once(server, 'listening');
    const { port } = server.address();
    await once(server.close(), 'close');
    await expect(
      connectToServer(`postgres://127.0.0.1:${port}/shelftally`),
    ).rejects.toThrow(
      /^Cannot connect to PostgreSQL: .*ECONNREFUSED.*set DATABASE_URL/,
    );
  },
);
