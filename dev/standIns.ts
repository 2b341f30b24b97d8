import express from 'express';
import { once } from 'node:events';
import type { AddressInfo, Server } from 'node:net';

import { createPdfRouter } from './pdf/pdfRouter';
import { Inbox } from './smtp/Inbox';
import { createInboxRouter } from './smtp/inboxRouter';
import { createSmtpServer } from './smtp/smtpServer';

export const LOOPBACK_ADDRESS = '127.0.0.1';

interface StandInOptions {
  /** 0 selects a free port. */
  smtpPort: number;
  httpPort: number;
  previewOrigins: string[];
}

interface StandIns {
  inbox: Inbox;
  smtpPort: number;
  /** The address of the inbox page and the PDF renderer. */
  url: string;
  stop: () => Promise<void>;
}

export async function waitForPort(server: Server): Promise<number> {
  if (!server.listening) await once(server, 'listening');
  return (server.address() as AddressInfo).port;
}

export async function startStandIns(options: StandInOptions): Promise<StandIns> {
  const inbox = new Inbox();
  const smtpServer = createSmtpServer(inbox);
  const smtpPort = await waitForPort(smtpServer.listen(options.smtpPort, LOOPBACK_ADDRESS));
  const httpServer = express()
    .use(createInboxRouter(inbox), createPdfRouter(options.previewOrigins))
    .listen(options.httpPort, LOOPBACK_ADDRESS);

  return {
    inbox,
    smtpPort,
    url: `http://${LOOPBACK_ADDRESS}:${await waitForPort(httpServer)}`,
    async stop() {
      httpServer.close().closeAllConnections();
      await new Promise<void>((resolve) => smtpServer.close(resolve));
    },
  };
}
