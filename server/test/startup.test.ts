import { createServer } from 'node:net';
import { expect, it } from 'vitest';
import { connectDatabase } from '../src/database/client';
import { startListening } from '../src/lifecycle';
import { StartupError } from '../src/startupError';
import { startFailingServer } from './support/ports';

it('names the host and the variable, but no password, when MySQL is unreachable', async () => {
  const host = `127.0.0.1:${await startFailingServer()}`;

  await expect(connectDatabase(`mysql://evenday:secret@${host}/evenday`)).rejects.toThrow(
    new StartupError(
      `Cannot connect to MySQL at ${host} (PROTOCOL_CONNECTION_LOST). Start it, or set DATABASE_URL.`,
    ),
  );
});

it('names the address and the variables when the port is in use', async () => {
  const port = await startFailingServer();

  await expect(startListening(createServer(), port, '127.0.0.1')).rejects.toThrow(
    new StartupError(`Cannot listen on 127.0.0.1:${port} (EADDRINUSE). Free the port, or set HOST and PORT.`),
  );
});
