import { promisify } from 'node:util';
import { Semaphore } from 'async-mutex';
import multer from 'multer';
import sharp from 'sharp';
import { may } from '../../../rules/permissions.js';
import { statesMoreThan, tooLarge } from '../../http/bodySize.js';
import { Reply } from '../../http/reply.js';
import { found, invalid, notAllowed, Refusal } from '../../support/refusal.js';
import { findMembership } from '../clubs/memberQueries.js';
import { findPhoto, findReportFor } from './damageQueries.js';

const MEGABYTE = 2 ** 20;
const MAX_MEGABYTES = 20;
const MAX_MEGAPIXELS = 64;
const UPLOADS_AT_ONCE_AN_ACCOUNT = 8;
const FORMATS = ['jpeg', 'png', 'webp'];
const FULL_PIXELS = 1600;
const SMALL_PIXELS = 240;

sharp.cache(false);

const overThe = (limit) => tooLarge(`That photo is too large. The limit is ${limit}.`);

const readForm = promisify(
    multer({ limits: { fileSize: MAX_MEGABYTES * MEGABYTE, files: 1, fields: 10 } }).single('photo'),
);

const readUpload = async (request) => {
    // The form around the photo takes some room too.
    if (statesMoreThan(request, (MAX_MEGABYTES + 1) * MEGABYTE)) throw overThe(`${MAX_MEGABYTES} MB`);
    const failure = await readForm(request, request.res).catch((error) => error);
    if (failure?.code === 'LIMIT_FILE_SIZE') throw overThe(`${MAX_MEGABYTES} MB`);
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

const unreadable = () => {
    throw invalid({ photo: 'That file is not a picture that we can read. It must be a JPEG, PNG or WebP.' });
};

// Decoding takes the most memory of anything here, and shares its threads with password hashing.
const decoders = new Semaphore(2);

const shrink = async (bytes) => {
    if (bytes.length === 0) unreadable();
    const image = sharp(bytes, { failOn: 'error', limitInputPixels: false });
    const { format, width, height } = await image.metadata().catch(unreadable);
    if (!FORMATS.includes(format)) unreadable();
    if (width * height > MAX_MEGAPIXELS * 1e6) throw overThe(`${MAX_MEGAPIXELS} megapixels`);
    const full = await decoders.runExclusive(() => asJpeg(image, FULL_PIXELS)).catch(unreadable);
    return { full, small: await asJpeg(sharp(full), SMALL_PIXELS) };
};

const uploaders = [];

// An upload is held in memory until it is shrunk.
const withinAllowance = async (account, work) => {
    if (uploaders.filter((id) => id === account.id).length >= UPLOADS_AT_ONCE_AN_ACCOUNT) {
        throw new Refusal('slow_down', 'Several of your photos are already on their way. Try again in a moment.');
    }
    uploaders.push(account.id);
    return work().finally(() => uploaders.splice(uploaders.indexOf(account.id), 1));
};

/** Receives and shrinks an upload, once it is known that the caller may send it. */
export const receivePhoto = async ({ db, account, params, request }) => {
    const report = found(await findReportFor(db, account.id, params.id), 'damage report');
    const { member, club } = found(await findMembership(db, account.id, report.clubId), 'damage report');
    if (report.reporterId !== member.id && !may(member, 'fleet.manage')) {
        throw notAllowed("Only its reporter or a fleet manager adds a report's photo.");
    }
    return { club, photo: await withinAllowance(account, () => readUpload(request).then(shrink)) };
};

export const servePhoto = async ({ db, account, params, query }) => {
    const { photoKey } = found(await findReportFor(db, account.id, params.id), 'photo');
    const { jpeg } = found(await findPhoto(db, photoKey, query.size), 'photo');
    if (query.as === 'uri') return { uri: `data:image/jpeg;base64,${jpeg.toString('base64')}` };
    return new Reply({ body: jpeg, headers: { 'Content-Type': 'image/jpeg' } });
};
