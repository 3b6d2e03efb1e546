import { openingOf } from '../../../rules/news.js';
import { announceStale, rooms } from '../../live/announce.js';
import { found } from '../../support/refusal.js';
import { listActiveIds } from '../clubs/memberQueries.js';
import { notify, retractNotices, rewordNotices } from '../notices/queries.js';
import { deletePost, insertPost, updatePost } from './queries.js';

const slotOf = (post) => `news:${post.id}`;

const noticeOf = (post) => ({
    kind: 'news',
    title: post.title,
    body: openingOf(post.body),
    subject: { newsId: post.id },
    slot: slotOf(post),
});

export const publishNews = async ({ db, club, member, body }) => {
    const [post, memberIds] = await Promise.all([insertPost(db, member, body), listActiveIds(db, club.id)]);
    const notice = noticeOf(post);
    await notify(
        db,
        memberIds.filter((id) => id !== member.id).map((memberId) => ({ ...notice, memberId })),
    );
    announceStale(db, rooms.club(club.id), ['news']);
    return post;
};

/** A correction reaches every inbox, but nobody's phone rings twice. */
export const correctNews = async ({ db, club, params, body }) => {
    const post = found(await updatePost(db, club.id, params.id, body), 'post');
    await rewordNotices(db, noticeOf(post));
    announceStale(db, rooms.club(club.id), ['news']);
    return post;
};

export const takeNewsDown = async ({ db, club, params }) => {
    const post = found(await deletePost(db, club.id, params.id), 'post');
    await retractNotices(db, slotOf(post));
    announceStale(db, rooms.club(club.id), ['news']);
};
