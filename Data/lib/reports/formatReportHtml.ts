import type { BatchJob } from '../batchJob';
import type { Localizer } from '../i18n/localizer';
import { createMessage } from '../i18n/message';
import { InputError } from '../InputError';
import { escapeMarkup } from './escapeMarkup';
import { formatListPages } from './html/formatListPages';
import { formatSummaryPages } from './html/formatSummaryPages';
import { createPageTemplate } from './html/pageTemplate';
import { formatStylesheet } from './html/reportStyles';
import { createReportModel, type ReportSource } from './reportModel';
import type { PaperSize } from './reportSettings';

/** The document runs no script and loads nothing. */
export const REPORT_CONTENT_SECURITY_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'";

interface PrintOptions {
  paperSize: PaperSize;
  /** The longest full list that the caller's renderer can print. */
  maxLineCount: number;
}

/**
 * Returns the inventory report as a self-contained HTML document. It is already
 * split into pages, since a device's web view has no CSS page counters.
 * @throws InputError when the full list has more than `maxLineCount` lines.
 */
export function* formatReportHtml(
  source: ReportSource,
  localizer: Localizer,
  { paperSize, maxLineCount }: PrintOptions,
): BatchJob<string> {
  const model = yield* createReportModel(source);
  const hasList = source.settings.listBasis !== 'none';
  const lineCount = model.products.length;
  if (hasList && lineCount > maxLineCount) {
    throw new InputError(
      createMessage('report.tooManyLines', { lineCount, limit: maxLineCount }),
    );
  }

  const template = createPageTemplate(model, localizer, paperSize);
  const bodies = [
    ...(yield* formatSummaryPages(model, localizer, template.body)),
    ...(hasList ? yield* formatListPages(model, localizer, template.body) : []),
  ];
  const pages = bodies.map((body, index) =>
    template.formatPage(body, index + 1, bodies.length),
  );
  return `<!doctype html>
<html lang="${localizer.options.language}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${REPORT_CONTENT_SECURITY_POLICY}">
<title>${escapeMarkup(template.heading)}</title>
<style>${formatStylesheet(paperSize)}</style>
</head>
<body>${pages.join('\n')}</body>
</html>`;
}
