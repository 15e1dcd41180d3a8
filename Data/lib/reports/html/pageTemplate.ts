import type { Localizer } from '../../i18n/localizer';
import { escapeMarkup } from '../escapeMarkup';
import { estimateLineCount } from '../measureText';
import { describeTrialLimit } from '../reportFields';
import type { ReportModel } from '../reportModel';
import type { PaperSize } from '../reportSettings';
import {
  BLOCK_SPACING,
  BODY_TEXT,
  DETAIL_TEXT,
  getContentSize,
  NOTICE_INSET,
  PAGE_NUMBER_WIDTH,
  TITLE_HEIGHT,
} from './reportStyles';

/** A part of a page that is never split. */
export interface Block {
  html: string;
  height: number;
}

/** The space below a page's header, in points. */
export interface PageBody {
  width: number;
  firstPageHeight: number;
  laterPageHeight: number;
}

/** Wraps each page's body in the heading, the page number and any trial notice. */
interface PageTemplate {
  heading: string;
  body: PageBody;
  formatPage(bodyHtml: string, pageNumber: number, pageCount: number): string;
}

export function createPageTemplate(
  model: ReportModel,
  localizer: Localizer,
  paperSize: PaperSize,
): PageTemplate {
  const { t, formatDate } = localizer;
  const { width, height } = getContentSize(paperSize);
  const title = t('report.title');
  const heading = [title, model.settings.storeName, formatDate(model.valuedAt)]
    .filter(part => part !== '')
    .join(' · ');
  const headingHeight =
    BODY_TEXT.lineHeight *
    estimateLineCount(heading, BODY_TEXT.fontSize, width - PAGE_NUMBER_WIDTH);
  const notice = createTrialNotice(model, localizer, width);
  const freeHeight = height - BLOCK_SPACING - notice.height;

  return {
    heading,
    body: {
      width,
      firstPageHeight: freeHeight - TITLE_HEIGHT,
      laterPageHeight: freeHeight - headingHeight,
    },
    formatPage(bodyHtml, pageNumber, pageCount) {
      const headingHtml =
        pageNumber === 1
          ? `<h1>${escapeMarkup(title)}</h1>`
          : `<p>${escapeMarkup(heading)}</p>`;
      const pageLabel = t('report.pageNumber', { pageNumber, pageCount });
      return `<section class="page"><header>${headingHtml}<p class="page-number">${escapeMarkup(pageLabel)}</p></header>${notice.html}${bodyHtml}</section>`;
    },
  };
}

/** The height includes the spacing below the notice. */
function createTrialNotice(
  model: ReportModel,
  { formatText }: Localizer,
  width: number,
): Block {
  const message = describeTrialLimit(model);
  if (!message) return { html: '', height: 0 };
  const text = formatText(message);
  const lineCount = estimateLineCount(
    text,
    DETAIL_TEXT.fontSize,
    width - 2 * NOTICE_INSET,
  );
  return {
    html: `<p class="notice">${escapeMarkup(text)}</p>`,
    height:
      lineCount * DETAIL_TEXT.lineHeight + 2 * NOTICE_INSET + BLOCK_SPACING,
  };
}
