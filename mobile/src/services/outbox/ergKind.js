import { offlineError } from '../../api/ApiError';
import { postErgResult } from '../../api/erg';
import { savedInWords } from '../../utils/ergWords';
import { readTopicsAgain } from '../cache';
import { showErgResult } from '../ergCache';
import { showToast } from '../toast';

export const ergKind = ({ queryClient, save }) => ({
    send: async ({ clubId, body }, options) => {
        const reply = await postErgResult(clubId, body, options);
        if (!reply.workout) throw offlineError();
        return reply;
    },

    settle: async ({ clubId }, { reply }) => {
        if (!reply) return;
        await showErgResult(queryClient, clubId, reply, { isNew: true });
        await save();
        showToast('Result saved.', savedInWords(reply));
        readTopicsAgain(queryClient, ['erg', 'challenge']);
    },
});
