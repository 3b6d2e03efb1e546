import sharp from 'sharp';
import { damageDrawing } from './preview/page/damageDrawing.js';

export const drawnPhoto = (harm) =>
    sharp(Buffer.from(damageDrawing(harm)))
        .jpeg()
        .toBuffer();

export const sendPhoto = (person, report, bytes) => {
    const form = new FormData();
    form.append('photo', new Blob([bytes], { type: 'image/jpeg' }), 'damage.jpg');
    return person.try.post(`/damage/${report.id}/photo`, form);
};

/** The words of a damage report, whose photo has still to be sent. */
export const startReport = (person, boat, fields) =>
    person.post('damage', { boatId: boat.id, description: 'Cracked hull', severity: 'unsafe', ...fields });

export const reportDamage = async (person, boat, { harm, ...fields } = {}) => {
    const report = await startReport(person, boat, fields);
    return { ...report, ...(await sendPhoto(person, report, await drawnPhoto(harm))).body };
};
