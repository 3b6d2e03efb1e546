import escapeHtml from 'escape-html';

const STYLE = `
    :root { color-scheme: light dark; font: 15px/1.5 system-ui, sans-serif; background: light-dark(#f8f8f8, #0f0f0f); }
    body { max-width: 40em; margin: 32px auto; padding: 0 16px; overflow-wrap: anywhere; }
    article { margin: 12px 0; padding: 16px; border: 1px solid #8884; border-radius: 16px; background: Canvas; }
    h2 { margin: 0; font-size: 17px; }
    article p { margin: 12px 0 0; white-space: pre-wrap; }`;

const letter = ({ to, subject, text }) =>
    `<article><h2>${escapeHtml(subject)}</h2><small>To ${escapeHtml(to)}</small><p>${escapeHtml(text)}</p></article>`;

export const mailboxPage = (messages) => `<!doctype html><html lang="en-GB"><meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1"><title>Demo mailbox</title><style>${STYLE}</style>
    <h1>Demo mailbox</h1><p>All that the demo's server has mailed, newest first. <a href="/">Look again</a></p>
    ${messages.map(letter).reverse().join('') || '<article>Nothing yet. Cancel a session, or ask for a reset code.</article>'}
    </html>`;
