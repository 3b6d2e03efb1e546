import { promisify } from 'node:util';
import multer from 'multer';
import sharp from 'sharp';
import { may } from '../../../rules/permissions.js';
import { Reply } from '../../http/reply.js';
import { found, invalid, notAllowed, Refusal } from '../../support/refusal.js';
import { findMembership } from '../clubs/memberQueries.js';
import { findPhoto, findReportFor } from './damageQueries.js';

const MAX_MEGABYTES = 20;
const FORMATS = ['jpeg', 'png', 'webp'];
const FULL_PIXELS = 1600;
const SMALL_PIXELS = 240;

const readForm = promisify(
    multer({ limits: { fileSize: MAX_MEGABYTES * 1024 * 1024, files: 1, fields: 10 } }).single('photo'),
);

const readUpload = async (request) => {
    const failure = await readForm(request, request.res).catch((error) => error);
    if (failure?.code === 'LIMIT_FILE_SIZE')
        throw new Refusal('too_large', `That photo is too large. The limit is ${MAX_MEGABYTES} MB.`);
    if (failure || !request.file) throw invalid({ photo: 'Send one photo, in the multipart field “photo”.' });
    return request.file.buffer;
};

// sharp writes no metadata unless asked, so where the photo was taken is left behind.
const asJpeg = (image, pixels) =>
    image
        .autoOrient()
        .resize(pixels, pixels, { fit: 'inside', withoutEnlargement: true })
        .flatten({ background: 'white' })
        .jpeg()
        .toBuffer();

const shrink = async (bytes) => {
    const image = sharp(bytes, { failOn: 'error' });
    if (!FORMATS.includes((await image.metadata()).format)) return null;
    const full = await asJpeg(image, FULL_PIXELS);
    return { full, small: await asJpeg(sharp(full), SMALL_PIXELS) };
};

/** Receives and shrinks an upload, once it is known that the caller may send it. */
export const receivePhoto = async ({ db, account, params, request }) => {
    const report = found(await findReportFor(db, account.id, params.id), 'damage report');
    const { member, club } = found(await findMembership(db, account.id, report.clubId), 'damage report');
    if (report.reporterId !== member.id && !may(member, 'fleet.manage')) {
        throw notAllowed('Only its reporter or a fleet manager adds a report’s photo.');
    }
    const photo = await shrink(await readUpload(request)).catch(() => null);
    if (!photo)
        throw invalid({ photo: 'That file is not a picture that we can read. It must be a JPEG, PNG or WebP.' });
    return { club, photo };
};

export const servePhoto = async ({ db, account, params, query }) => {
    const { photoKey } = found(await findReportFor(db, account.id, params.id), 'photo');
    const { jpeg } = found(await findPhoto(db, photoKey, query.size), 'photo');
    if (query.as === 'uri') return { uri: `data:image/jpeg;base64,${jpeg.toString('base64')}` };
    return new Reply({ body: jpeg, headers: { 'Content-Type': 'image/jpeg' } });
};
