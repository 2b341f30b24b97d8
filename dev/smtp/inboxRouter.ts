import express, { Router } from 'express';
import path from 'node:path';

import { FAILURE_MODES, type Inbox } from './Inbox';

/** Serves the inbox page and the JSON resources behind it. */
export function createInboxRouter(inbox: Inbox): Router {
  return Router()
    .use(express.static(path.join(__dirname, 'page')))
    .get('/messages', (_request, response) => {
      response.json(inbox.messages);
    })
    .delete('/messages', (_request, response) => {
      inbox.deleteMessages();
      response.sendStatus(204);
    })
    .get('/failure', (_request, response) => {
      response.json({ mode: inbox.failureMode, counts: Object.fromEntries(inbox.failureCounts) });
    })
    .put('/failure', express.json(), (request, response) => {
      const mode = FAILURE_MODES.find((candidate) => candidate === request.body?.mode);
      if (!mode) {
        response.status(422).json({ detail: `mode must be one of ${FAILURE_MODES.join(', ')}` });
        return;
      }
      inbox.setFailureMode(mode, request.body.recipient);
      response.sendStatus(204);
    });
}
