import { chromium } from '@playwright/test';
import express, { Router } from 'express';

import { getChromiumLaunchOptions } from '../chromium';

async function renderPdf(html: string): Promise<Buffer> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    // The app exports without a connection, so the document must not depend on one.
    const page = await browser.newPage({ offline: true, javaScriptEnabled: false });
    await page.setContent(html);
    return await page.pdf({ format: 'A4' });
  } finally {
    await browser.close();
  }
}

/** Stands in for expo-print: `POST /pdf` answers an HTML body with the printed PDF. */
export function createPdfRouter(allowedOrigins: string[]): Router {
  return Router().post('/pdf', express.text({ limit: '20mb' }), async (request, response) => {
    const origin = request.get('Origin') ?? '';
    if (!allowedOrigins.includes(origin)) {
      response.status(403).send(`origin=${origin} is not the preview`);
      return;
    }
    response.set('Access-Control-Allow-Origin', origin);
    response.type('pdf').send(await renderPdf(request.body));
  });
}
