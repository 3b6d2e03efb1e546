import escapeHtml from 'escape-html';
import { APP_SCHEME } from '../../rules/links.js';
import { Reply } from './reply.js';

const STYLE = `
    :root { color-scheme: light dark; font: 17px/1.5 system-ui, sans-serif; }
    body { display: grid; place-content: center; min-height: 90vh; margin: 0 auto; padding: 0 24px; max-width: 26em; text-align: center; }
    small { color: light-dark(#6200ee, #bb86fc); font-weight: 800; letter-spacing: 0.1em; }
    h1 { margin: 8px 0 0; line-height: 1.2; overflow-wrap: anywhere; }
    a { padding: 14px; border-radius: 14px; background: light-dark(#6200ee, #bb86fc); color: Canvas; font-weight: 700; text-decoration: none; }`;

/** A small page for someone whom a link has taken out of the app. `appPath` leads back in. */
export const smallPage = ({ title, text, appPath = '', status = 200 }) =>
    new Reply({
        status,
        headers: { 'Content-Type': 'text/html; charset=utf-8' },
        body: `<!doctype html><html lang="en-GB"><meta name="viewport" content="width=device-width, initial-scale=1">
            <meta name="robots" content="noindex"><title>${escapeHtml(title)}</title><style>${STYLE}</style>
            <small>STAKEBOAT</small><h1>${escapeHtml(title)}</h1><p>${escapeHtml(text)}</p>
            <a href="${escapeHtml(APP_SCHEME + appPath)}">Open Stakeboat</a></html>`,
    });
