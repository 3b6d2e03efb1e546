import { once } from 'node:events';
import express from 'express';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { listen } from '../listen.js';
import { mailboxPage } from './mailboxPage.js';

/** A real SMTP server that keeps what it is sent in `messages`, and a page to read them on. */
export default async () => {
    const messages = [];
    let isDown = false;
    const smtp = new SMTPServer({
        disabledCommands: ['AUTH', 'STARTTLS'],
        disableReverseLookup: true,
        closeTimeout: 100,
        onConnect: (_session, done) => done(isDown && Object.assign(new Error('Down'), { responseCode: 421 })),
        onData: (stream, { envelope }, done) =>
            simpleParser(stream).then(({ subject, text }) => {
                for (const { address } of envelope.rcptTo) messages.push({ to: address, subject, text });
                done();
            }, done),
    });
    // A sender that hangs up part-way is no fault of the mailbox.
    smtp.on('error', () => {});
    await once(smtp.listen(0, '127.0.0.1'), 'listening');
    const page = await listen(express().get('/', (_request, response) => response.send(mailboxPage(messages))));

    return {
        settings: {
            SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
            MAIL_FROM: 'Stakeboat <stakeboat@example.org>',
        },
        link: { label: 'Mailbox', url: page.url },
        messages,
        setDown: (down) => void (isDown = down),
        stop: () => Promise.all([page.stop(), new Promise((resolve) => smtp.close(resolve))]),
    };
};
