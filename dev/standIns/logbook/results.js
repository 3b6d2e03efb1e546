import express from 'express';
import { z } from 'zod';

const count = z.int().min(0);
const effort = { distance: count, time: count, stroke_rate: count.optional() };

const entry = z.object({
    ...effort,
    type: z.literal('rower'),
    weight_class: z.enum(['H', 'L']),
    date: z.string().regex(/^\d{4}-\d\d-\d\d \d\d:\d\d:\d\d$/),
    timezone: z.string().optional(),
    comments: z.string().optional(),
    workout_type: z
        .string()
        .regex(/^(unknown|JustRow|Fixed(Distance|Time)(Splits|Interval)|VariableInterval)$/)
        .optional(),
    rest_time: count.optional(),
    rest_distance: count.optional(),
    workout: z
        .object({
            splits: z.array(z.object(effort)),
            intervals: z.array(z.object({ ...effort, type: z.enum(['time', 'distance']), rest_time: count })),
        })
        .partial()
        .optional(),
});

const refuse = (response, status, message, more) =>
    response.status(status).json({ message, status_code: status, ...more });

/** Everything under /api/users/me. */
export const resultRoutes = (accounts) => {
    const routes = express.Router();
    let lastId = 0;

    routes.use(express.json(), (request, response, next) => {
        request.account = accounts.find(({ accessToken }) => request.get('Authorization') === `Bearer ${accessToken}`);
        return request.account?.accessToken ? next() : refuse(response, 401, 'Invalid OAuth access token');
    });

    routes.param('id', (request, response, next, id) => {
        request.result = request.account.results.find((result) => String(result.id) === id);
        return request.result ? next() : refuse(response, 404, 'No such result');
    });

    const write = ({ account, result: before, body }, response) => {
        const { data, error } = entry.safeParse({ ...before, ...body });
        if (error) return refuse(response, 422, 'Could not save', { errors: z.flattenError(error).fieldErrors });

        const others = account.results.filter((result) => result !== before);
        const isTwin = ({ date, time, distance }) =>
            date === data.date && time === data.time && distance === data.distance;
        if (others.some(isTwin)) return refuse(response, 409, 'Duplicate result');

        const saved = { ...data, id: before?.id ?? ++lastId };
        account.results = [...others, saved];
        return response.status(before ? 200 : 201).json({ data: saved });
    };

    routes.get('/', ({ account }, response) => response.json({ data: { username: account.username } }));
    routes.post('/results', write);
    routes.patch('/results/:id', write);
    routes.get('/results', ({ account, query: { from, to } }, response) =>
        response.json({ data: account.results.filter(({ date }) => date >= from && date.slice(0, 10) <= to) }),
    );
    routes.delete('/results/:id', ({ account, result }, response) => {
        account.results = account.results.filter((each) => each !== result);
        response.json({ message: 'Result deleted' });
    });

    return routes;
};
