const METHODS = ['get', 'post', 'patch', 'put', 'delete'];

const eachMethod = (call) => Object.fromEntries(METHODS.map((method) => [method, (...rest) => call(method, ...rest)]));

/**
 * Calls the API as one person. A path with no leading slash is inside their club.
 * `get`, `post` and the rest give the body of a success, or throw. Under `try` they give `{status, body}`.
 */
export const apiClient = (url, { token, clubId } = {}) => {
    const call = async (method, path, body, { key } = {}) => {
        const isForm = body instanceof FormData;
        const response = await fetch(url + (path.startsWith('/') ? path : `/clubs/${clubId}${path && '/'}${path}`), {
            method: method.toUpperCase(),
            headers: {
                ...(!isForm && { 'Content-Type': 'application/json' }),
                ...(token && { Authorization: `Bearer ${token}` }),
                ...(key && { 'Idempotency-Key': key }),
            },
            body: isForm ? body : JSON.stringify(body),
        });
        const isJson = response.headers.get('Content-Type')?.includes('json');
        return {
            status: response.status,
            body: isJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
        };
    };

    const succeed = async (method, path, ...rest) => {
        const { status, body } = await call(method, path, ...rest);
        if (status >= 300) throw new Error(`${method} ${path} gave ${status}: ${JSON.stringify(body)}`);
        return body;
    };

    return { ...eachMethod(succeed), try: eachMethod(call) };
};
