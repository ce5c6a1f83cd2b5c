import { createHash } from 'node:crypto';
import {
  onRequest,
  type HttpsFunction,
  type HttpsOptions,
  type Request,
} from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { html, raw } from 'hono/html';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { FUNCTION_DEFAULTS } from './callable';
import { PAGE_STYLE } from './pageStyle';

/** A hundred open trip pages, since mobile networks put many phones behind one address. */
export const PAGES_PER_MINUTE = 600;

/** Made only by the `html` tag, which escapes whatever is put into it. */
export type Markup = ReturnType<typeof html>;

export interface Page {
  status: number;
  title: string;
  body: Markup;
  /** The page's own CSS. Style attributes and scripts are blocked. */
  style?: string;
  refreshSeconds?: number;
  /** It holds nothing private, so it may be shown in a frame, such as a partner's consent page. */
  embeddable?: boolean;
}

interface Notice {
  status: number;
  tone: keyof typeof NOTICE_ICONS;
  title: string;
  text: string;
}

const LOGO = html`<svg viewBox="0 0 96 96" width="32" height="32" aria-hidden="true">
  <rect width="96" height="96" rx="22" fill="#0B7A4B" />
  <path
    d="M48 14c-15.5 0-27 11.7-27 26.5C21 58 38 72 46 81a2.7 2.7 0 0 0 4 0c8-9 25-23 25-40.5C75 25.7 63.5 14 48 14z"
    fill="#FFC933"
  />
  <path
    d="M38 29h21M38 36.5h21M41 29h3c12 0 12 16 0 16h-5l14 13"
    fill="none"
    stroke="#14202B"
    stroke-width="4"
    stroke-linecap="round"
    stroke-linejoin="round"
  />
</svg>`;

const NOTICE_ICONS = {
  done: 'M4 12.5l5.5 5.5L20 7',
  problem: 'M12 7v6m0 4v.01M12 2a10 10 0 1 0 0 20a10 10 0 0 0 0-20',
};

/** A page that says one thing, like the app's empty states. */
export const noticePage = ({ status, tone, title, text }: Notice): Page => ({
  status,
  title,
  embeddable: true,
  body: html`<section class="notice">
    <svg class="halo ${tone}" viewBox="0 0 24 24" aria-hidden="true">
      <path d="${NOTICE_ICONS[tone]}" />
    </svg>
    <h1>${title}</h1>
    <p>${text}</p>
  </section>`,
});

const WRONG_METHOD = noticePage({
  status: 405,
  tone: 'problem',
  title: 'This page is read-only',
  text: 'Open the link in a browser.',
});

const FAILURE: Page = {
  ...noticePage({
    status: 503,
    tone: 'problem',
    title: 'We could not load this page',
    text: 'Keep it open, and it will try again in a moment.',
  }),
  refreshSeconds: 10,
};

const TOO_MANY: Page = {
  ...noticePage({
    status: 429,
    tone: 'problem',
    title: 'Too many visits from your network',
    text: 'Keep this page open, and it will try again in a moment.',
  }),
  refreshSeconds: 20,
};

const documentOf = ({ title, body }: Page, style: string): Markup =>
  html`<!doctype html>
    <html lang="en-IN">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Kitna</title>
        <link rel="icon" href="data:," />
        ${raw(`<style>${style}</style>`)}
      </head>
      <body>
        <header>${LOGO}<b>Kitna</b><small>Every fare, one look.</small></header>
        <main>${body}</main>
      </body>
    </html>`;

const headersFor = (
  { refreshSeconds, embeddable }: Page,
  style: string,
): Record<string, string> => ({
  Allow: 'GET, HEAD',
  'Cache-Control': 'no-store',
  'Content-Security-Policy': [
    "default-src 'none'",
    `style-src 'sha256-${createHash('sha256').update(style).digest('base64')}'`,
    'img-src data:',
    "base-uri 'none'",
    "form-action 'none'",
    ...(embeddable ? [] : ["frame-ancestors 'none'"]),
  ].join('; '),
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
  'X-Robots-Tag': 'noindex, nofollow',
  ...(refreshSeconds && { Refresh: String(refreshSeconds) }),
});

/**
 * Google appends the client's address to X-Forwarded-For, and a load balancer then appends its own.
 * A client can forge the earlier entries, which include `request.ip`.
 */
const getClientAddress = ({ ips, ip }: Request): string =>
  ips.findLast(address => address !== process.env.KITNA_LOAD_BALANCER_IP) ?? ip ?? '';

/** The one way to declare an HTTP function that shows a page to a person. */
export const pageFunction = (
  options: HttpsOptions,
  render: (request: Request) => Promise<Page>,
): HttpsFunction => {
  const limiter = new RateLimiterMemory({ points: PAGES_PER_MINUTE, duration: 60 });
  const pageFor = async (request: Request): Promise<Page> => {
    if (!['GET', 'HEAD'].includes(request.method)) return WRONG_METHOD;
    return limiter.consume(getClientAddress(request)).then(
      () => render(request),
      () => TOO_MANY,
    );
  };

  return onRequest(
    { ...FUNCTION_DEFAULTS, invoker: 'public', ...options },
    async (request, response) => {
      const page = await pageFor(request).catch((error: unknown) => {
        logger.error('Could not draw a page', error);
        return FAILURE;
      });
      const style = PAGE_STYLE + (page.style ?? '');
      response
        .status(page.status)
        .set(headersFor(page, style))
        .send(String(await documentOf(page, style)));
    },
  );
};
