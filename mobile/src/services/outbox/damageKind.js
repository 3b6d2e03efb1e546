import { ApiError, offlineError } from '../../api/ApiError';
import { postDamagePhoto, postDamageReport, readDamageReport } from '../../api/fleet';
import { readTopicsAgain } from '../cache';
import { erasePhoto, keptPhotoUri } from '../photoFiles';
import { showToast } from '../toast';

const sendPhoto = async ({ clubId, photoName }, damageId, options) => {
    const uri = await keptPhotoUri(photoName);
    // The file is also gone when the app was closed just as its upload succeeded.
    const reply = await (uri ? postDamagePhoto(damageId, uri, options) : readDamageReport(clubId, damageId, options));
    if (reply.photoKey) return reply;
    throw uri
        ? offlineError()
        : new ApiError({ code: 'invalid', message: 'Its photo is no longer on this phone.' }, 400);
};

export const damageKind = ({ queryClient }) => ({
    // The words go first, since they are small and are enough to keep an unsafe boat in.
    send: async (entry, { key, signal }) => {
        const damageId = entry.damageId ?? (await postDamageReport(entry.clubId, entry.body, { key, signal })).id;
        if (!damageId) throw offlineError();
        return sendPhoto(entry, damageId, { signal }).catch((error) => {
            throw error.isRefusal ? new ApiError({ ...error.body, damageId }, error.status) : error;
        });
    },

    settle: async ({ photoName }, { reply }) => {
        readTopicsAgain(queryClient, ['fleet', 'diary']);
        if (!reply) return;
        await erasePhoto(photoName);
        showToast('Damage reported.', 'The club has been told.');
    },

    discard: ({ photoName }) => erasePhoto(photoName),
});
