import { z } from 'zod';
import { boatChanges, newBoat } from '../../../rules/boats.js';
import { bookingMove, newBooking } from '../../../rules/bookings.js';
import { newReport, reportMove } from '../../../rules/damage.js';
import { id, instant, oneOf } from '../../../rules/fields.js';
import { BY_NAME, BY_START, pagedQuery } from '../../database/paging.js';
import { found } from '../../support/refusal.js';
import { bookBoat, moveBooking } from './bookBoat.js';
import { listBookings } from './bookingQueries.js';
import { addBoat, editBoat } from './changeBoat.js';
import { findReport, listReports } from './damageQueries.js';
import { listDiary } from './diaryQueries.js';
import { receivePhoto, servePhoto } from './photos.js';
import { findBoat, listBoats } from './queries.js';
import { attachPhoto, moveReport, reportDamage } from './reportDamage.js';

const BOATS = '/clubs/:clubId/boats';
const BOOKINGS = '/clubs/:clubId/bookings';
const DAMAGE = '/clubs/:clubId/damage';
const PHOTO = '/damage/:id/photo';

const byStart = (filters) => pagedQuery({ boatId: id.optional(), ...filters }, BY_START);

/** A list that `boatId` may narrow to one of the club's own boats. */
const listing =
    (list) =>
    async ({ db, club, query }) => {
        if (query.boatId) found(await findBoat(db, club.id, query.boatId), 'boat');
        return list(db, club.id, query);
    };

export default [
    {
        method: 'get',
        path: BOATS,
        access: 'member',
        query: pagedQuery({}, BY_NAME),
        handle: ({ db, club, query }) => listBoats(db, club.id, query),
    },
    { method: 'post', path: BOATS, access: 'fleet.manage', body: newBoat, status: 201, handle: addBoat },
    {
        method: 'get',
        path: `${BOATS}/:id`,
        access: 'member',
        handle: async ({ db, club, params }) => found(await findBoat(db, club.id, params.id), 'boat'),
    },
    { method: 'patch', path: `${BOATS}/:id`, access: 'fleet.manage', body: boatChanges, handle: editBoat },
    {
        method: 'get',
        path: '/clubs/:clubId/diary',
        access: 'member',
        query: byStart({ from: instant, to: instant }).refine(({ from, to }) => from < to, {
            path: ['to'],
            error: 'This must be after “from”.',
        }),
        handle: listing(listDiary),
    },
    {
        method: 'get',
        path: BOOKINGS,
        access: 'member',
        query: byStart({ memberId: id.optional(), current: z.stringbool('This must be true or false.').optional() }),
        handle: listing(listBookings),
    },
    { method: 'post', path: BOOKINGS, access: 'boats.book', body: newBooking, status: 201, handle: bookBoat },
    { method: 'patch', path: `${BOOKINGS}/:id`, access: 'member', body: bookingMove, handle: moveBooking },
    {
        method: 'get',
        path: DAMAGE,
        access: 'member',
        query: pagedQuery({ boatId: id.optional() }),
        handle: listing(listReports),
    },
    { method: 'post', path: DAMAGE, access: 'member', body: newReport, status: 201, handle: reportDamage },
    {
        method: 'get',
        path: `${DAMAGE}/:id`,
        access: 'member',
        handle: async ({ db, club, params }) => found(await findReport(db, club.id, params.id), 'damage report'),
    },
    { method: 'patch', path: `${DAMAGE}/:id`, access: 'fleet.manage', body: reportMove, handle: moveReport },
    { method: 'post', path: PHOTO, access: 'account', prepare: receivePhoto, handle: attachPhoto },
    {
        method: 'get',
        path: PHOTO,
        access: 'account',
        query: z.object({ size: oneOf(['full', 'small']).optional(), as: oneOf(['image', 'uri']).optional() }),
        handle: servePhoto,
    },
];
