/** Does what a member's browser does to connect their logbook. Gives the function that follows a link on the page. */
export const openApproval = async (person, weightClass = 'H') => {
    const { url } = await person.post('/me/logbook', { weightClass });
    const { headers } = await fetch(url, { redirect: 'manual' });
    const page = await (await fetch(headers.get('Location'))).text();
    const Cookie = headers.get('Set-Cookie').split(';')[0];

    return async (choice) => {
        const [, address] = new RegExp(`href="([^"]+)">${choice}`).exec(page);
        return (await fetch(address, { headers: { Cookie } })).text();
    };
};
