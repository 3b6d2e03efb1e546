/**
 * Lets a test watch and upset a stand-in. `requests` lists what it was asked.
 * Each `(response, carryOn)` pushed onto `troubles` takes over one request to come.
 */
export const watchRequests = (app) => {
    const watch = { requests: [], troubles: [] };
    app.use((request, response, carryOn) => {
        watch.requests.push(`${request.method} ${request.url}`);
        const trouble = watch.troubles.shift();
        return trouble ? trouble(response, carryOn) : carryOn();
    });
    return watch;
};
