import express from 'express';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { buildExpoCommand } from '../../dev/expo';
import { PREVIEW_DIRECTORY } from '../../dev/paths';
import { runProcess } from '../../dev/processes';
import { LOOPBACK_ADDRESS, waitForPort } from '../../dev/standIns';

/** Serves a production export of the preview, unless `E2E_PREVIEW_URL` names a running one. */
export default async function servePreview() {
  if (process.env.E2E_PREVIEW_URL) return;

  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'teian-preview-'));
  const args = ['export', '--platform=web', `--output-dir=${outputDirectory}`];
  await runProcess({
    ...buildExpoCommand(PREVIEW_DIRECTORY, args),
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const server = express().use(express.static(outputDirectory)).listen(0, LOOPBACK_ADDRESS);
  process.env.E2E_PREVIEW_URL = `http://${LOOPBACK_ADDRESS}:${await waitForPort(server)}`;

  return async () => {
    server.close().closeAllConnections();
    await rm(outputDirectory, { recursive: true });
  };
}
