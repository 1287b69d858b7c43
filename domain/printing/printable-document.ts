import { buildFileName } from '../text';
import { type Html, html } from './html';

/** A4 with 20 mm margins, in points. `STYLE_SHEET` repeats it in `@page`. */
export const PAGE_LAYOUT = { width: 595, height: 842, margin: 57 };

export interface PrintableDocument {
  fileName: string;
  html: string;
}

/** What surrounds the body of a letter that a company signs. */
export interface PageFrame {
  letterhead: { name: string; lines: string[] };
  title: string;
  references: { label: string; value: string }[];
  placeAndDate: string;
  signature: { name: string; lines: string[] };
}

/** It starts on a new sheet, and takes as many as its body needs. */
export interface PrintedPage extends PageFrame {
  body: Html;
}

// System fonts only, so that printing works offline.
const STYLE_SHEET = html`<style>
  @page {
    size: A4;
    margin: 20mm;
  }
  body {
    margin: 0;
    color: #111;
    font:
      10.5pt/1.4 Helvetica,
      Arial,
      sans-serif;
    overflow-wrap: break-word;
  }
  section + section {
    page-break-before: always;
  }
  header {
    padding-bottom: 8pt;
    border-bottom: 0.75pt solid #111;
    font-size: 9pt;
  }
  header strong {
    font-size: 13pt;
  }
  h1 {
    margin: 20pt 0 14pt;
    font-size: 13pt;
    text-align: center;
    text-transform: uppercase;
  }
  p,
  li {
    margin: 0 0 6pt;
    text-align: justify;
  }
  li,
  tr,
  .closing,
  footer {
    page-break-inside: avoid;
  }
  ol {
    margin: 0;
    padding-left: 22pt;
  }
  table {
    width: 100%;
    margin: 8pt 0 12pt;
    border-collapse: collapse;
    font-size: 8.5pt;
  }
  th,
  td {
    padding: 3pt 4pt;
    border-bottom: 0.5pt solid #888;
    text-align: left;
    vertical-align: top;
  }
  .description {
    width: 46%;
    word-break: break-word;
  }
  .number {
    text-align: right;
    white-space: nowrap;
  }
  .references {
    margin-bottom: 14pt;
    font-size: 9pt;
  }
  footer {
    padding-top: 16pt;
    text-align: center;
    page-break-before: avoid;
  }
  .signature {
    width: 70%;
    margin: 48pt auto 0;
    padding-top: 4pt;
    border-top: 0.75pt solid #111;
    font-size: 10pt;
  }
</style>`;

function renderLines(lines: string[]): Html[] {
  return lines.map((line) => html`<div>${line}</div>`);
}

function renderPage(page: PrintedPage): Html {
  const { letterhead, signature } = page;
  const references = page.references.map(
    ({ label, value }) => html`<div><b>${label}:</b> ${value}</div>`,
  );
  return html`<section>
    <header>
      <strong>${letterhead.name}</strong>${renderLines(letterhead.lines)}
    </header>
    <h1>${page.title}</h1>
    <div class="references">${references}</div>
    ${page.body}
    <footer>
      ${page.placeAndDate}
      <div class="signature">
        <b>${signature.name}</b>${renderLines(signature.lines)}
      </div>
    </footer>
  </section>`;
}

export function renderDocument(
  title: string,
  pages: PrintedPage[],
): PrintableDocument {
  const { markup } = html`<!doctype html>
    <html lang="pt-BR">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${STYLE_SHEET}
      </head>
      <body>
        ${pages.map(renderPage)}
      </body>
    </html>`;
  return { fileName: buildFileName(title, 'pdf'), html: markup };
}
