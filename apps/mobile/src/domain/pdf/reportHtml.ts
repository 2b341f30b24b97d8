import type { ActionItem, Report } from '@/types/api';

import { getContrastColor, getTintColors } from '../colors';
import { formatCalendarDate, formatLongCalendarDate } from '../dates';
import {
  getContributions,
  groupIdeas,
  type AttributedIdea,
  type IdeaAuthor,
  type IdeaGroup,
  type IdeaGrouping,
} from '../ideaGroups';
import { formatCount, getAssigneeName, getInitials } from '../text';
import { STATUS_LABELS } from '../transitions';
import { html, type Markup } from './html';
import { REPORT_CSS } from './reportStyles';

const STYLESHEET: Markup = { source: `<style>${REPORT_CSS}</style>` };
const PAPER_COLOR = '#FFFFFF';
const MAX_HALF_WIDTH_LENGTH = 160;

function renderFact(label: string, value: string | number): Markup {
  return html`<div>
    <div class="label">${label}</div>
    <bdi>${value}</bdi>
  </div>`;
}

function renderHeader(report: Report): Markup {
  return html`<header>
    <div class="masthead">
      <span class="label"
        >Teian · Brainstorming report${report.status === 'draft' ? ' · Draft' : ''}</span
      >
      <span class="label">No idea is criticized</span>
    </div>
    <h1 dir="auto">${report.title}</h1>
    <div class="facts">
      ${renderFact('Date', formatLongCalendarDate(report.sessionDate))}
      ${report.facilitatorName ? renderFact('Facilitator', report.facilitatorName) : ''}
      ${renderFact('People', report.participants.length)}
      ${renderFact('Ideas', report.ideas.length)}
    </div>
  </header>`;
}

function renderProblem(problem: string): Markup {
  return html`<section class="problem">
    <div class="label">The problem</div>
    <p dir="auto">${problem}</p>
  </section>`;
}

function renderAvatar({ name, color }: IdeaAuthor): Markup {
  const style = `background:${color};color:${getContrastColor(color)}`;
  return html`<span class="avatar" style="${style}">${getInitials(name)}</span>`;
}

function renderLegend(report: Report): Markup {
  const contributions = getContributions(report);
  const segments = contributions
    .filter(({ ideaCount }) => ideaCount > 0)
    .map(
      ({ participant, ideaCount }) =>
        html`<span style="flex:${ideaCount};background:${participant.color}"></span>`,
    );
  const entries = contributions.map(
    ({ participant, ideaCount }) =>
      html`<div>
        ${renderAvatar(participant)}
        <span><bdi>${participant.name}</bdi>&nbsp;<small>· ${ideaCount}</small></span>
      </div>`,
  );
  return html`<section class="unbroken">
    <h2>Who took part</h2>
    <div class="bar">${segments}</div>
    <div class="legend">${entries}</div>
  </section>`;
}

function renderIdea({ idea, author, ordinal }: AttributedIdea, grouping: IdeaGrouping): Markup {
  const { backgroundColor, borderColor } = getTintColors(author.color, PAPER_COLOR);
  const section =
    grouping !== 'section' && idea.sectionLabel ? html` · <bdi>${idea.sectionLabel}</bdi>` : '';
  return html`<div class="idea" style="background:${backgroundColor};border-color:${borderColor}">
    ${renderAvatar(author)}
    <div>
      <p dir="auto">${idea.text}</p>
      <div class="byline">
        <span><bdi>${author.name}</bdi>${section}</span>
        <span class="ordinal">#${ordinal}</span>
      </div>
    </div>
  </div>`;
}

function isShortIdea({ idea }: AttributedIdea): boolean {
  return idea.text.length <= MAX_HALF_WIDTH_LENGTH;
}

/** Pairs consecutive short ideas. Every other idea has a row to itself. */
function arrangeRows(entries: readonly AttributedIdea[]): AttributedIdea[][] {
  const rows: AttributedIdea[][] = [];
  for (const entry of entries) {
    const lastRow = rows.at(-1);
    if (lastRow?.length === 1 && [...lastRow, entry].every(isShortIdea)) lastRow.push(entry);
    else rows.push([entry]);
  }
  return rows;
}

function renderGroup({ title, entries }: IdeaGroup, grouping: IdeaGrouping): Markup {
  const rows = arrangeRows(entries).map(
    (row) =>
      html`<div class="row unbroken">${row.map((entry) => renderIdea(entry, grouping))}</div>`,
  );
  // WebKit ignores break-after, so the heading shares an unbroken block with the first row.
  return html`<section>
    <div class="unbroken">
      <h2><bdi>${title}</bdi> <small>${formatCount(entries.length, 'idea')}</small></h2>
      ${rows.slice(0, 1)}
    </div>
    ${rows.slice(1)}
  </section>`;
}

function renderActionItems(actionItems: readonly ActionItem[]): Markup {
  const rows = actionItems.map(
    (item) =>
      html`<tr>
        <td dir="auto">${item.assignments.map(getAssigneeName).join(', ')}</td>
        <td dir="auto">${item.title}</td>
        <td>${item.dueDate ? formatCalendarDate(item.dueDate) : 'No date'}</td>
        <td>${STATUS_LABELS[item.status]}</td>
      </tr>`,
  );
  return html`<section class="unbroken">
    <h2>Who does what by when</h2>
    <table>
      <thead>
        <tr>
          <th class="who">Who</th>
          <th>What</th>
          <th class="when">By when</th>
          <th class="status">Status</th>
        </tr>
      </thead>
      <tbody>
        ${rows}
      </tbody>
    </table>
  </section>`;
}

/** Returns a self-contained HTML document: it loads no font, image or script, so it prints offline. */
export function buildReportHtml(
  report: Report,
  actionItems: readonly ActionItem[],
  grouping: IdeaGrouping,
): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${report.title}</title>
        ${STYLESHEET}
      </head>
      <body>
        ${renderHeader(report)} ${report.problem ? renderProblem(report.problem) : ''}
        ${report.participants.length > 0 ? renderLegend(report) : ''}
        ${groupIdeas(report, grouping).map((group) => renderGroup(group, grouping))}
        ${actionItems.length > 0 ? renderActionItems(actionItems) : ''}
      </body>
    </html>`.source;
}
