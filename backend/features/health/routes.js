export default [
    {
        method: 'get',
        path: '/health',
        access: 'public',
        handle: async ({ db }) => {
            await db.query('SELECT 1');
            return { ok: true };
        },
    },
];
