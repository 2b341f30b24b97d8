import { stat } from 'node:fs/promises';
import path from 'node:path';

import { TUTORIAL_CHAPTERS } from '@/content/tutorial';

import { signIn } from '../../e2e/support/app';
import { expect, test } from '../../e2e/support/fixtures';
import { MOBILE_DIRECTORY } from '../paths';
import { buildChapterActions } from './chapterActions';
import { encodeVideo } from './encodeVideo';
import { recordFrames, showTouches, type Frame } from './screencast';

const VIDEO_PATH = path.join(MOBILE_DIRECTORY, 'assets', 'tutorial.mp4');
const MAX_VIDEO_BYTES = 4_000_000;

test('records the tutorial video', async ({ page, account }, testInfo) => {
  await showTouches(page);
  await signIn(page, account);
  await expect(page.getByText('No reports yet')).toBeVisible();

  const chapterActions = buildChapterActions(page);
  const chapters: Frame[][] = [];
  for (const { id } of TUTORIAL_CHAPTERS)
    chapters.push(await recordFrames(page, chapterActions[id]));
  await encodeVideo(chapters, testInfo.outputPath('frames'), VIDEO_PATH);

  expect((await stat(VIDEO_PATH)).size).toBeLessThan(MAX_VIDEO_BYTES);
});
