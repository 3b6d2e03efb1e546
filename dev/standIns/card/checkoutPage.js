import escapeHtml from 'escape-html';
import { pounds } from '../../../rules/money.js';

const STYLE = `
    :root { color-scheme: light dark; font: 16px/1.5 system-ui, sans-serif; }
    form { display: grid; gap: 12px; max-width: 22em; margin: 8vh auto; padding: 0 12px; overflow-wrap: anywhere; }
    h1, p { margin: 0; }
    h1 { font-size: 40px; line-height: 1; }
    figure { margin: 8px 0; padding: 72px 20px 20px; border-radius: 14px; color: white; font-family: monospace;
        background: linear-gradient(135deg, #0f766e, #134e4a); }
    button { padding: 13px; border: 1px solid GrayText; border-radius: 8px; background: none; font: inherit; font-weight: 600; }
    [value=paid] { border-color: #0f766e; background: #0f766e; color: white; }
    [role=alert] { color: light-dark(#b91c1c, #ff6961); font-weight: 600; }`;

export const checkoutPage = ({ clubName, description, amountPence, outcome }) => `<!doctype html><html lang="en-GB">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Stand-in checkout</title><style>${STYLE}</style>
    <form method="post">
        <p>Pay ${escapeHtml(clubName)}</p>
        <h1>${pounds(amountPence)}</h1>
        <p>${escapeHtml(description)}</p>
        <figure>0000 0000 0000 0000<br>STAND-IN CARD, NO REAL MONEY</figure>
        ${outcome === 'declined' ? '<p role="alert">The card was declined. Nothing was taken.</p>' : ''}
        <button name="outcome" value="paid">Pay ${pounds(amountPence)}</button>
        <button name="outcome" value="declined">Decline the card</button>
        <button name="outcome" value="abandoned">Leave without paying</button>
    </form></html>`;
