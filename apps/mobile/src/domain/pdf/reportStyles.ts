export const PAGE_MARGIN_POINTS = 36;

// Ideas are rows of one or two cards, because WebKit splits grid and column items across pages.
// WebKit ignores page margin boxes, so pages are numbered on Android only.
// Without print-color-adjust, iOS prints no background colors.
export const REPORT_CSS = `
  @page {
    margin: ${PAGE_MARGIN_POINTS}pt;
    @bottom-right {
      color: #475266; content: counter(page) ' / ' counter(pages); font: 8.5pt sans-serif;
    }
  }
  * {
    box-sizing: border-box; margin: 0;
    -webkit-print-color-adjust: exact; print-color-adjust: exact;
  }
  body {
    color: #0a0a0a; font: 10.5pt/1.4 -apple-system, Roboto, 'Noto Sans', sans-serif;
    overflow-wrap: anywhere; padding: 0 1pt; -webkit-text-size-adjust: none;
  }
  h1 { font-size: 25pt; line-height: 1.2; margin: 8pt 0 12pt; }
  h2 { border-bottom: 1.25pt solid; font-size: 13pt; margin-bottom: 8pt; padding: 16pt 0 3pt; }
  h2 small { font-size: 10pt; font-weight: 400; margin-left: 4pt; }
  small, .byline, .label, th { color: #475266; }
  .label, th { font-size: 8pt; font-weight: 700; text-transform: uppercase; }
  .label, .ordinal, .legend small { white-space: nowrap; }
  .unbroken, tr { break-inside: avoid; page-break-inside: avoid; }

  header { border-top: 6pt solid #006bc7; padding-top: 10pt; }
  .masthead, .facts, .byline { display: flex; justify-content: space-between; }
  .masthead .label { color: #006bc7; font-size: 9pt; }
  .facts { font-weight: 600; }
  .facts > div { padding-right: 16pt; }
  .facts > div:first-child { white-space: nowrap; }
  .problem { background: #e5f1fc; border-radius: 8pt; margin-top: 14pt; padding: 11pt 14pt; }
  .problem p { font-size: 13pt; margin-top: 2pt; white-space: pre-line; }

  .bar { display: flex; margin: 0 -1pt 8pt; }
  .bar span { border-radius: 3pt; height: 6pt; margin: 0 1pt; min-width: 3pt; }
  .legend { display: flex; flex-wrap: wrap; font-size: 9.5pt; }
  .legend > div { align-items: center; display: flex; padding: 2pt 8pt 2pt 0; width: 25%; }
  .legend small { font-size: inherit; }
  .avatar {
    border-radius: 50%; flex: none; height: 20pt; margin-right: 7pt; width: 20pt;
    font-size: 7.5pt; font-weight: 700; line-height: 20pt; text-align: center; white-space: nowrap;
  }

  .row { display: flex; }
  .unbroken + .row { margin-top: 6pt; }
  .idea, .idea > div { flex: 1; min-width: 0; }
  .idea { border: 0.75pt solid; border-radius: 7pt; display: flex; padding: 7pt 9pt 6pt 8pt; }
  .idea + .idea, .ordinal { margin-left: 6pt; }
  .idea p { white-space: pre-line; }
  .byline { font-size: 8.5pt; margin-top: 2pt; }

  table { border-collapse: collapse; table-layout: fixed; width: 100%; }
  th, td {
    border-bottom: 0.75pt solid #c5cdd8; padding: 5pt 8pt 5pt 0;
    text-align: left; vertical-align: top;
  }
  th { padding-top: 0; }
  .who { width: 24%; }
  .when, .status { width: 15%; }
`;
