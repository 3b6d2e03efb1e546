import assert from 'node:assert/strict';
import { after } from 'node:test';
import { launchBrowser, openPhone } from '../../dev/preview/phone.js';
import { servePreview } from '../../dev/preview/serve.js';
import { scratchPath, startTestServer } from './server.js';

/** The real server, the built app and a browser, for one file of journeys. Call it at the top of the file. */
export const startJourneys = async (settings) => {
    const [server, browser] = await Promise.all([startTestServer(settings), launchBrowser()]);
    const preview = await servePreview(scratchPath('preview'), server.url);
    after(() => browser.close().then(preview.stop));

    /** A phone for the length of one test, which fails if the app throws. */
    const phoneOf = async (context, person, options) => {
        const phone = await openPhone(browser, preview.url, { person, ...options });
        context.after(async () => {
            await phone.close();
            assert.deepEqual(phone.crashes, []);
        });
        return phone;
    };
    return { server, phoneOf };
};
