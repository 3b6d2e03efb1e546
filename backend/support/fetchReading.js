const TIMEOUT_MS = 5000;

/** The JSON at an outside service's address, or null for a 404. Throws when the service is down or slow. */
export const fetchReading = async (url) => {
    const response = await fetch(url, { signal: AbortSignal.timeout(TIMEOUT_MS) });
    if (response.ok) return response.json();
    await response.body?.cancel();
    if (response.status === 404) return null;
    throw new Error(`The service answered ${response.status}.`);
};
