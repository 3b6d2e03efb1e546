import assert from 'node:assert/strict';
import { test } from 'node:test';
import { hasChosenMembers, isOneAdultAndOneJunior, linksIn, messageBody, reportOutcome } from './chat.js';

const faultOf = (schema, value) => schema.safeParse(value).error?.issues[0].message;

test('a message is kept exactly as typed', () => {
    const typed = '  Bow: <Isla> & "Meg"\n\n  Stroke: Zoë 🚣 ';
    assert.equal(messageBody.parse(typed), typed);
});

test('a message holds up to 4,000 characters, and is neither blank nor unstorable', () => {
    assert.equal(faultOf(messageBody, 'x'.repeat(4000)), undefined);
    assert.match(faultOf(messageBody, `${'x'.repeat(4000)} `), /4,000/);
    assert.match(faultOf(messageBody, ' \n '), /Type a message/);
    assert.match(faultOf(messageBody, 'a\0b'), /cannot be saved/);
});

test('only web addresses in a message are offered as links', () => {
    const body =
        'Enter at https://example.org/head?crew=8. (Draw: http://example.org/draw) Not tel:123 or javascript:go()';
    assert.deepEqual(linksIn(body), ['https://example.org/head?crew=8', 'http://example.org/draw']);
});

test('only one adult with one junior counts as alone together', () => {
    const [adult, junior] = [{ isJunior: false }, { isJunior: true }];
    const groups = [
        [adult, junior],
        [junior, adult],
        [junior, junior],
        [adult, adult],
        [adult, adult, junior],
        [junior],
    ];
    assert.deepEqual(groups.map(isOneAdultAndOneJunior), [true, true, false, false, false, false]);
});

test('the members of General and of a DM are not chosen', () => {
    const channels = [{ kind: 'channel' }, { kind: 'channel', isGeneral: true }, { kind: 'dm' }];
    assert.deepEqual(channels.map(hasChosenMembers), [true, false, false]);
});

test('only an actioned report removes its message', () => {
    assert.equal(faultOf(reportOutcome, { status: 'actioned', removeMessage: true }), undefined);
    assert.match(faultOf(reportOutcome, { status: 'dismissed', removeMessage: true }), /Only an actioned/);
});
