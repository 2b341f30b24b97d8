import type { Report } from '@/types/api';

// 50 code points of at most 4 bytes each keep the name under the 255-byte file system limit.
const MAX_TITLE_LENGTH = 50;
// An allowlist, because the name also passes through file URIs and other people's file systems.
const UNSAFE_CHARACTERS = /[^\p{L}\p{M}\p{N}-]+/gu;

export function buildPdfFileName(report: Pick<Report, 'title' | 'sessionDate'>): string {
  const safeTitle = report.title.replace(/['’]/g, '').replace(UNSAFE_CHARACTERS, ' ').trim();
  const shortTitle = Array.from(safeTitle).slice(0, MAX_TITLE_LENGTH).join('').trim();
  const hasWords = /[\p{L}\p{N}]/u.test(shortTitle);
  return `${hasWords ? shortTitle : 'Brainstorm'} ${report.sessionDate}.pdf`;
}
