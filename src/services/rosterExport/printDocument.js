// What the weekly and the month PDF have in common.
import { t } from 'i18next';

import { sumBy } from '../../utils/collections';
import { formatHeading, formatPublishedAt } from './exportSource';

// iOS ignores the margin of `@page`, so each page is padded instead.
const BASE_STYLE_SHEET = `
  @page { size: A4 landscape; margin: 0; }
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { margin: 0; color: #000; font-family: -apple-system, Roboto, Arial, sans-serif; }
  section { padding: 28px 32px 0; }
  section + section { page-break-before: always; }
  header { display: flex; align-items: center; gap: 24px; margin-bottom: 8px; }
  h1 { flex: 1; margin: 0; font-size: 20px; line-height: 22px; overflow-wrap: anywhere; }
  header p { margin: 0; font-size: 11px; line-height: 15px; text-align: right; }
  header b { font-size: 14px; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; font-size: 11px; }
  th, td { border: 1px solid #555; line-height: 1.1; text-align: center; }
  thead th { border-bottom: 2px solid #000; }
  th.weekend { background: #ddd; }
`;

export function escapeHtml(text) {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Spreads `items` evenly over the fewest pages whose total of `getSize(item)` is within `capacity`. */
export function paginateItems(items, capacity, getSize = () => 1) {
  const totalSize = sumBy(items, getSize);
  const evenSize = totalSize / Math.ceil(totalSize / capacity);
  const pages = [{ items: [], size: 0 }];
  for (const item of items) {
    const { size } = pages.at(-1);
    if (size >= evenSize || size + getSize(item) > capacity) pages.push({ items: [], size: 0 });
    pages.at(-1).items.push(item);
    pages.at(-1).size += getSize(item);
  }
  return pages;
}

/**
 * A document to print on A4 landscape. Each of `pages` is `{ dates, html }`, and carries the version.
 *
 * @param {import('./exportSource').ExportSource} source
 */
export function renderDocument(source, styleSheet, pages) {
  const version = t('share.version', { version: source.publication.version });
  const sections = pages.map(({ dates, html }, index) => {
    const pageLabel = t('share.pdf.page', { number: index + 1, total: pages.length });
    return `<section>
      <header>
        <h1>${escapeHtml(formatHeading(source.teamName, dates))}</h1>
        <p><b>${version}</b><br>${formatPublishedAt(source)} · ${pageLabel}</p>
      </header>
      ${html}
    </section>`;
  });
  return `<!DOCTYPE html>
<html>
  <head>
    <meta charset="utf-8">
    <title>${escapeHtml(formatHeading(source.teamName, source.dates))}</title>
    <style>${BASE_STYLE_SHEET}${styleSheet}</style>
  </head>
  <body>${sections.join('')}</body>
</html>`;
}
