import type { Config } from '../../config.js';
import { html, type Markup } from './markup.js';
import { PAGE_STYLES } from './page-styles.js';

const CHECK_MARK_PATH = 'M35 51l11 11 20-23';
const ICON_PATHS = {
  registered: CHECK_MARK_PATH,
  business: CHECK_MARK_PATH,
  stolen: 'M50 32v23M50 67v.5',
  no_record: 'M40 42a10 10 0 1 1 15 8.7c-3.5 2-5 3.8-5 7.3M50 68v.5',
};

interface PageContent {
  variant: keyof typeof ICON_PATHS;
  /** Link previews show this title long after it was fetched, so it never holds a status. */
  documentTitle: string;
  heading: string;
  subheading: string;
  body: Markup;
}

export function renderPage({
  variant,
  documentTitle,
  heading,
  subheading,
  body,
}: PageContent): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>${documentTitle}</title>
        ${PAGE_STYLES}
      </head>
      <body>
        <header class="${variant}">
          <p class="wordmark">Lugmark</p>
          <svg
            width="104"
            height="104"
            viewBox="0 0 100 100"
            fill="none"
            stroke="currentColor"
            aria-hidden="true"
          >
            <circle cx="50" cy="50" r="49" opacity=".5" />
            <circle
              cx="50"
              cy="50"
              r="43"
              stroke-width="4"
              pathLength="60"
              stroke-dasharray=".2 .8"
            />
            <path
              d="${ICON_PATHS[variant]}"
              stroke-width="6"
              stroke-linecap="round"
              stroke-linejoin="round"
            />
          </svg>
          <h1>${heading}</h1>
          <p>${subheading}</p>
        </header>
        <main>${body}</main>
      </body>
    </html>`.source;
}

/** Rows without a value are omitted. */
export function renderDetails(rows: Record<string, string | Markup | null | undefined>): Markup {
  const items = Object.entries(rows)
    .filter(([, value]) => value)
    .map(
      ([label, value]) =>
        html`<div>
          <dt>${label}</dt>
          <dd>${value}</dd>
        </div>`,
    );
  return html`<dl>${items}</dl>`;
}

export function renderNotice(
  tone: 'neutral' | 'warning' | 'danger',
  title: string,
  text: string,
): Markup {
  return html`<section class="${tone}">
    <h2>${title}</h2>
    <p>${text}</p>
  </section>`;
}

export function renderAppLinks(
  { APP_STORE_URL, GOOGLE_PLAY_URL }: Config,
  appPath: string,
): Markup {
  return html`<a class="button" href="lugmark://${appPath}">Open in the Lugmark app</a>
    ${APP_STORE_URL && html`<a href="${APP_STORE_URL}">Get it on the App Store</a>`}
    ${GOOGLE_PLAY_URL && html`<a href="${GOOGLE_PLAY_URL}">Get it on Google Play</a>`}`;
}

const dateFormat = new Intl.DateTimeFormat('en-GB', { dateStyle: 'medium', timeZone: 'UTC' });

export function formatDate(isoDate: string): string {
  return dateFormat.format(new Date(isoDate));
}
