import { Semaphore } from 'async-mutex';
import { createTransport } from 'nodemailer';

// Mail servers turn away a sender who opens many connections at once.
const CONNECTIONS = 4;

const TIME_LIMITS = { connectionTimeout: 15_000, greetingTimeout: 15_000, socketTimeout: 30_000 };

export default ({ smtpUrl, mailFrom, publicUrl = 'http://localhost' }) => {
    if (!smtpUrl) return null;
    const from = mailFrom ?? { name: 'Stakeboat', address: `stakeboat@${new URL(publicUrl).hostname}` };
    const transport = createTransport({ url: smtpUrl, ...TIME_LIMITS });
    const connections = new Semaphore(CONNECTIONS);

    return {
        send: ({ to, subject, text }) =>
            connections.runExclusive(() =>
                transport.sendMail({
                    from,
                    to: { name: '', address: to },
                    subject,
                    text,
                    headers: { 'Auto-Submitted': 'auto-generated' },
                }),
            ),
    };
};
