#!/usr/bin/env node
import { resolve } from 'node:path';
import { program } from 'commander';
import { counted } from '../rules/words.js';
import { runTask } from './operator/runTask.js';
import { readSettings } from './settings.js';
import { createLog } from './support/log.js';

const serve = async () => {
    const settings = readSettings();
    const { startServer } = await import('./server.js');
    const server = await startServer(settings);
    let stopping;
    for (const signal of ['SIGINT', 'SIGTERM']) {
        process.on(signal, () => (stopping ??= server.stop().then(() => process.exit(0))));
    }
};

const restore = async (file) => {
    const settings = readSettings();
    const { restoreBackup } = await import('./backup/restoreBackup.js');
    await restoreBackup(settings, file, createLog(settings.logLevel));
    console.log(`Restored ${file}.`);
};

const report = async (name, { json, ...input }, inWords) => {
    const result = await runTask(readSettings(), name, input);
    console.log(json ? JSON.stringify(result) : inWords(result));
};

const ownerCodeInWords = ({ id, ownerCode }) =>
    `Club id:    ${id}\nOwner code: ${ownerCode}\n\n` +
    "Whoever enters this code in the app becomes the club's owner. It works once, within 7 days.";

const clubsInWords = (clubs) =>
    clubs
        .map(({ id, name, plan, memberCount }) => `${id}  ${plan}  ${name} (${counted(memberCount, 'member')})`)
        .join('\n') || 'There are no clubs yet.';

program.name('stakeboat').description('The Stakeboat server. Its settings are environment variables.');
program.command('serve').description('migrate the database, then serve').action(serve);
program
    .command('backup <file>')
    .description('write all data to a file')
    .action((file) => report('backUp', { file: resolve(file) }, () => `Backed up to ${file}.`));
program
    .command('restore <file>')
    .description('load a backup into an empty database, with the server stopped')
    .action(restore);

const club = program.command('club').description('make and look after clubs');
const clubCommand = (usage, description) => club.command(usage).description(description).option('--json', 'print JSON');

clubCommand('create', 'make a club and print its owner code')
    .requiredOption('--name <name>', "the club's name")
    .option('--time-zone <zone>', 'default Europe/London')
    .option('--plan <plan>', 'free (the default) or paid')
    .action((options) => report('createClub', options, ownerCodeInWords));
clubCommand('list', 'list the clubs').action((options) => report('listClubs', options, clubsInWords));
clubCommand('plan <id> <plan>', 'put a club on the free or the paid plan').action((id, plan, options) =>
    report('setPlan', { id, plan, ...options }, () => `The club is on the ${plan} plan.`),
);
clubCommand('owner-code <id>', 'print a new owner code, ending any earlier one').action((id, options) =>
    report('replaceOwnerCode', { id, ...options }, ownerCodeInWords),
);

await program.parseAsync().catch((error) => program.error(error.message || error.code));
