import axios from 'axios';
import { SERVER_URL } from '../config';
import { noteServerReplied } from '../services/connection';
import { credentials, forgetCredentials } from '../services/credentials';
import { ApiError, offlineError } from './ApiError';

const http = axios.create({ baseURL: SERVER_URL, timeout: 15_000, validateStatus: null });

// A Wi-Fi sign-in page or a proxy can answer in the server's place, with any status.
const isFromApi = ({ status, data }) =>
    status === 204 || (status < 300 ? typeof data === 'object' && data !== null : typeof data?.code === 'string');

const request = async ({ key, token = credentials.getState().token, headers, ...config }) => {
    const response = await http
        .request({
            ...config,
            headers: { Authorization: token && `Bearer ${token}`, 'Idempotency-Key': key, ...headers },
        })
        .catch((error) => {
            if (axios.isCancel(error)) throw error;
        });

    const replied = response !== undefined && isFromApi(response);
    noteServerReplied(replied);
    if (!replied) throw offlineError();
    if (response.status < 300) return response.data;
    if (response.data.code === 'signed_out' && token === credentials.getState().token) {
        await forgetCredentials({ lapsed: true });
    }
    throw new ApiError(response.data, response.status);
};

const withBody = (method) => (url, data, options) => request({ method, url, data, ...options });

/** Each call gives the reply's body or throws an ApiError. Options are axios's, and `key` for idempotency. */
const client = {
    get: (url, options) => request({ url, ...options }),
    delete: (url, options) => request({ method: 'delete', url, ...options }),
    post: withBody('post'),
    patch: withBody('patch'),
    put: withBody('put'),

    /** The items of every page of a list that is known to be short. */
    getAll: async (url, { params, ...options } = {}) => {
        const items = [];
        let cursor;
        do {
            const page = await request({ url, params: { ...params, cursor, limit: 500 }, ...options });
            items.push(...page.items);
            cursor = page.next;
        } while (cursor);
        return items;
    },
};

export default client;
