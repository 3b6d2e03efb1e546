import assert from 'node:assert/strict';
import { test } from 'node:test';
import { bankForm, positionForm } from './clubs.js';
import { messagesByField } from './fields.js';
import { positionInWords, readPosition } from './position.js';

test('bank details are read however they are spaced, and need both numbers or neither', () => {
    assert.deepEqual(bankForm.parse({ bankName: ' Test RC ', sortCode: '00 41 27', accountNo: '2041 7735' }), {
        bankName: 'Test RC',
        sortCode: '00-41-27',
        accountNo: '20417735',
    });
    assert.deepEqual(bankForm.parse({ sortCode: '', accountNo: ' ' }), { sortCode: null, accountNo: null });
    const faultsIn = (sortCode, accountNo) => messagesByField(bankForm.safeParse({ sortCode, accountNo }).error);
    assert.deepEqual(faultsIn('004127', ''), { accountNo: 'Enter the account number too.' });
    assert.deepEqual(faultsIn('00412', '20417735'), { sortCode: 'A sort code has 6 digits.' });
});

test('a position is read as map apps copy it', () => {
    const henley = { lat: 51.5375, lon: -0.9 };
    for (const pasted of [
        '51.5375, -0.9000',
        ' (51.5375,-0.9) ',
        '51,5375 −0,9',
        '51,5375, -0,9',
        '51.53750° N, 0.90000° W',
        `51°32'15.0"N 0°54'00.0"W`,
        '51° 32.25′ n 0° 54′ w',
        'https://maps.example.org/place/Boathouse/@51.5375,-0.9,17z',
        positionInWords(henley),
    ]) {
        assert.deepEqual(readPosition(pasted), henley, pasted);
    }
    assert.deepEqual(readPosition('33.87 S, 151.21 E'), { lat: -33.87, lon: 151.21 });
});

test('a lone number, a postcode or a place off the globe is no position, and a blank clears it', () => {
    for (const pasted of ['51,46', '51.46', 'RG9 2LP', '95.1, 0.5', '51.5, 180.5']) {
        assert.match(messagesByField(positionForm.safeParse({ position: pasted }).error).position, /latitude/, pasted);
    }
    assert.deepEqual(positionForm.parse({ position: ' ' }), { lat: null, lon: null });
});
