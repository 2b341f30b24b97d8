import { format } from 'date-fns/format';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { CHAPTER_DURATION_SECONDS, TUTORIAL_CHAPTERS } from '@/content/tutorial';
import { lightColors } from '@/theme/colors';

import { runProcess } from '../processes';
import type { Frame } from './screencast';

const WIDTH = 720;
const CAPTION_HEIGHT = 206;
const HEIGHT = 1480;
const FONT_DIRECTORY = path.dirname(
  require.resolve('@expo-google-fonts/poppins/500Medium/Poppins_500Medium.ttf'),
);

function formatChapterStart(chapterIndex: number): string {
  return format(new Date(2000, 0, 1, 0, 0, chapterIndex * CHAPTER_DURATION_SECONDS), 'H:mm:ss.SS');
}

/** Advanced SubStation subtitles, set at the top where the player's controls do not cover them. */
function buildCaptions(): string {
  const events = TUTORIAL_CHAPTERS.map(
    ({ caption }, index) =>
      `Dialogue: ${formatChapterStart(index)},${formatChapterStart(index + 1)},Caption,` +
      `{\\pos(${WIDTH / 2},${CAPTION_HEIGHT / 2})}${caption}`,
  );
  return [
    '[Script Info]',
    'ScriptType: v4.00+',
    `PlayResX: ${WIDTH}`,
    `PlayResY: ${HEIGHT}`,
    '[V4+ Styles]',
    'Format: Name, Fontname, Fontsize, PrimaryColour, Outline, Alignment, MarginL, MarginR',
    'Style: Caption,Poppins Medium,60,&H00FFFFFF,0,5,24,24',
    '[Events]',
    'Format: Start, End, Style, Text',
    ...events,
  ].join('\n');
}

/** Stretches each chapter to CHAPTER_DURATION_SECONDS and writes a captioned H.264 video. */
export async function encodeVideo(
  chapters: Frame[][],
  workDirectory: string,
  outputPath: string,
): Promise<void> {
  await mkdir(workDirectory, { recursive: true });
  const playlistLines: string[] = [];
  for (const [index, { image, durationRatio }] of chapters.flat().entries()) {
    await writeFile(path.join(workDirectory, `${index}.jpg`), image);
    const duration = (durationRatio * CHAPTER_DURATION_SECONDS).toFixed(6);
    playlistLines.push(`file ${index}.jpg`, `duration ${duration}`);
  }
  await writeFile(path.join(workDirectory, 'frames.txt'), playlistLines.join('\n'));
  await writeFile(path.join(workDirectory, 'captions.ass'), buildCaptions());

  const filters = [
    // The concat input ignores the duration of its last frame.
    `tpad=stop_mode=clone:stop_duration=${CHAPTER_DURATION_SECONDS}`,
    'fps=30',
    `scale=${WIDTH}:${HEIGHT - CAPTION_HEIGHT}:flags=lanczos:out_range=tv`,
    'format=yuv420p',
    `pad=${WIDTH}:${HEIGHT}:0:${CAPTION_HEIGHT}:${lightColors.primary}`,
    `ass=captions.ass:fontsdir='${FONT_DIRECTORY}'`,
  ];
  await runProcess({
    name: 'ffmpeg',
    executablePath: 'ffmpeg',
    cwd: workDirectory,
    args: [
      ...['-y', '-loglevel', 'error', '-f', 'concat', '-i', 'frames.txt'],
      ...['-vf', filters.join(','), '-t', String(chapters.length * CHAPTER_DURATION_SECONDS)],
      ...['-c:v', 'libx264', '-profile:v', 'main', '-crf', '25', '-movflags', '+faststart'],
      outputPath,
    ],
  });
}
