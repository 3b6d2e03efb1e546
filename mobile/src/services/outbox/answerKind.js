import { offlineError } from '../../api/ApiError';
import { postAnswer } from '../../api/attendance';
import { confirmationOf } from '../../utils/answerWords';
import { readSessionsAgain, showAnswerFigures } from '../scheduleCache';
import { showToast } from '../toast';

export const answerKind = ({ queryClient, save }) => ({
    send: async ({ subject, body, replaces }, options) => {
        const reply = await postAnswer(subject, { ...body, replaces }, options);
        if (!reply.myAnswer) throw offlineError();
        return reply;
    },

    settle: async ({ subject: sessionId, clubId }, { reply, refusal, isReplaced }) => {
        const figures = reply ?? refusal;
        const isNews = figures.myAnswer && (await showAnswerFigures(queryClient, { clubId, sessionId }, figures));
        await save();
        if (reply && isNews && !isReplaced) showToast(...confirmationOf(reply));
        readSessionsAgain(queryClient, [sessionId]);
    },
});
