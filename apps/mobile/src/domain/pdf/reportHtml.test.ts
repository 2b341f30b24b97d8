import { sortIdeas } from '@/sync/serverResult';
import {
  buildActionItem,
  buildAssignment,
  buildIdea,
  buildParticipant,
  buildReport,
} from '@/testing/factories';

import { buildReportHtml } from './reportHtml';

const maya = buildParticipant({ name: 'Maya Ortiz', color: '#DC2626' });
const dev = buildParticipant({ name: 'Dev Rao', color: '#2563EB' });
const report = buildReport({
  title: 'Shorter changeovers',
  problem: 'Why does it take 48 minutes?',
  sessionDate: '2027-03-01',
  sections: ['Tools'],
  participants: [maya, dev],
  ideas: [
    buildIdea({ participantId: dev.id, text: 'Film it' }),
    buildIdea({ participantId: maya.id, text: 'Use clamps', sectionLabel: 'Tools' }),
  ],
});

function extractText(html: string): string {
  return html
    .slice(html.indexOf('<body>'))
    .replace(/<[^>]*>/g, ' ')
    .replace(/\s+/g, ' ');
}

describe('buildReportHtml', () => {
  it('shows the title, the date and the problem', () => {
    expect(extractText(buildReportHtml(report, [], 'order'))).toMatch(
      /Shorter changeovers Date 1 March 2027 .* Why does it take 48 minutes\?/,
    );
  });

  it.each([
    ['order', /All ideas 2 ideas DR Film it Dev Rao #1 MO Use clamps Maya Ortiz · Tools #2/],
    ['person', /Maya Ortiz 1 idea MO Use clamps .* Dev Rao 1 idea DR Film it/],
    ['section', /Tools 1 idea MO Use clamps .* No section 1 idea DR Film it/],
  ] as const)('lists every idea with its author, grouped by %s', (grouping, expectedPattern) => {
    expect(extractText(buildReportHtml(report, [], grouping))).toMatch(expectedPattern);
  });

  it('prints ideas with equal positions in one order, however they were received', () => {
    const ideas = ['b', 'c', 'a'].map((id) =>
      buildIdea({ id, text: `Idea ${id}`, position: 7, participantId: maya.id }),
    );
    for (const receivedIdeas of [ideas, [...ideas].reverse()]) {
      const html = buildReportHtml(sortIdeas({ ...report, ideas: receivedIdeas }), [], 'order');
      expect(extractText(html)).toMatch(/Idea a .* Idea b .* Idea c/);
    }
  });

  it('asks the print engine to keep the participant colors', () => {
    const html = buildReportHtml(report, [], 'order');
    expect(html).toContain('-webkit-print-color-adjust: exact');
    expect(html).toMatch(/background:#DC2626[^>]*>MO</);
    expect(html).toMatch(/background:#2563EB[^>]*>DR</);
  });

  it('lists who does what by when, without email addresses', () => {
    const actionItem = buildActionItem({
      title: 'Order clamps',
      dueDate: '2027-03-14',
      status: 'in_review',
      assignments: [
        buildAssignment({ name: 'Dev Rao' }),
        buildAssignment({ email: 'qa@example.com' }),
      ],
    });
    expect(extractText(buildReportHtml(report, [actionItem], 'order'))).toContain(
      'Dev Rao, qa Order clamps 14 Mar 2027 In Review',
    );
  });

  it.each(['Öl → prüfen', '检查皮带 🔧', 'فحص الحزام 3'])(
    'prints %s as UTF-8 in its own writing direction',
    (text) => {
      const ideas = [buildIdea({ participantId: maya.id, text })];
      const html = buildReportHtml({ ...report, ideas }, [], 'order');
      expect(html).toContain('<meta charset="utf-8" />');
      expect(html).toContain(`<p dir="auto">${text}</p>`);
    },
  );

  it('escapes markup in every user-supplied field', () => {
    const markup = '"><img src=x>';
    const participant = buildParticipant({ name: markup, color: markup });
    const reportWithMarkup = buildReport({
      title: markup,
      problem: markup,
      facilitatorName: markup,
      sections: [markup],
      participants: [participant],
      ideas: [buildIdea({ participantId: participant.id, text: markup, sectionLabel: markup })],
    });
    const actionItem = buildActionItem({
      title: markup,
      assignments: [buildAssignment({ name: markup })],
    });
    const html = buildReportHtml(reportWithMarkup, [actionItem], 'person');
    expect(html).toContain('&quot;&gt;&lt;img src=x&gt;');
    expect(html).not.toContain('<img');
  });
});
