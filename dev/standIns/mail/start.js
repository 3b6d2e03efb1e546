import { once } from 'node:events';
import { createServer } from 'node:net';
import express from 'express';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { listen } from '../listen.js';
import { mailboxPage } from './mailboxPage.js';

/**
 * A real SMTP server that keeps what it is sent in `messages`, and a page to read them on.
 * Each `(socket)` pushed onto `troubles` takes over one connection to come.
 */
export default async () => {
    const messages = [];
    const troubles = [];
    const smtp = new SMTPServer({
        disabledCommands: ['AUTH', 'STARTTLS'],
        disableReverseLookup: true,
        onData: (stream, { envelope }, done) =>
            simpleParser(stream).then(({ subject, text }) => {
                for (const { address } of envelope.rcptTo) messages.push({ to: address, subject, text });
                done();
            }, done),
    });
    // A sender that hangs up part-way is no fault of the mailbox.
    smtp.on('error', () => {});
    const door = createServer((socket) => {
        const trouble = troubles.shift();
        if (trouble) trouble(socket.on('error', () => {}).resume());
        else smtp.server.emit('connection', socket);
    });
    await once(door.listen(0, '127.0.0.1'), 'listening');
    const page = await listen(express().get('/', (_request, response) => response.send(mailboxPage(messages))));

    return {
        settings: {
            SMTP_URL: `smtp://127.0.0.1:${door.address().port}`,
            MAIL_FROM: 'Stakeboat <stakeboat@example.org>',
        },
        link: { label: 'Mailbox', url: page.url },
        messages,
        troubles,
        stop: () => Promise.all([page.stop(), once(door.close(), 'close')]),
    };
};
