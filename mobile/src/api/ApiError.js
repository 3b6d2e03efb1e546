const TRY_AGAIN_STATUSES = [401, 408, 429];

/** A refusal from the server, or the lack of any reply. Its message is fit to show. */
export class ApiError extends Error {
    constructor(body, status) {
        super(body.message);
        this.code = body.code;
        this.body = body;
        this.status = status;
        // A refusal is the request's outcome. After anything else the same request may still succeed.
        this.isRefusal = status >= 400 && status < 500 && !TRY_AGAIN_STATUSES.includes(status);
    }
}

export const offlineError = () =>
    new ApiError({ code: 'offline', message: "You're offline. Try again when you have signal." });
