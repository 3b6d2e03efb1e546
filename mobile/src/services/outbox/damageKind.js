import { ApiError, offlineError } from '../../api/ApiError';
import { postDamagePhoto, postDamageReport } from '../../api/fleet';
import { readTopicsAgain } from '../cache';
import { erasePhoto, keptPhotoUri } from '../photoFiles';
import { showToast } from '../toast';

const sendPhoto = async (damageId, photoName, options) => {
    const uri = await keptPhotoUri(photoName);
    if (!uri) throw new ApiError({ code: 'invalid', message: 'Its photo is no longer on this phone.' }, 400);
    const reply = await postDamagePhoto(damageId, uri, options);
    if (!reply.photoKey) throw offlineError();
    return reply;
};

export const damageKind = ({ queryClient }) => ({
    // The words go first, since they are small and are enough to keep an unsafe boat in.
    send: async ({ clubId, body, photoName, ...entry }, { key, signal }) => {
        const damageId = entry.damageId ?? (await postDamageReport(clubId, body, { key, signal })).id;
        if (!damageId) throw offlineError();
        return sendPhoto(damageId, photoName, { signal }).catch((error) => {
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
