import { newsPost } from '../../../rules/news.js';
import { pagedQuery } from '../../database/paging.js';
import { found } from '../../support/refusal.js';
import { correctNews, publishNews, takeNewsDown } from './publishNews.js';
import { findPost, listPosts } from './queries.js';

const NEWS = '/clubs/:clubId/news';

export default [
    {
        method: 'get',
        path: NEWS,
        access: 'member',
        query: pagedQuery(),
        handle: ({ db, club, query }) => listPosts(db, club.id, query),
    },
    {
        method: 'get',
        path: `${NEWS}/:id`,
        access: 'member',
        handle: async ({ db, club, params }) => found(await findPost(db, club.id, params.id), 'post'),
    },
    { method: 'post', path: NEWS, access: 'news.post', body: newsPost, status: 201, handle: publishNews },
    { method: 'patch', path: `${NEWS}/:id`, access: 'news.post', body: newsPost.partial(), handle: correctNews },
    { method: 'delete', path: `${NEWS}/:id`, access: 'news.post', status: 204, handle: takeNewsDown },
];
