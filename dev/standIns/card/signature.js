import { createHmac } from 'node:crypto';

export const SIGNATURE_HEADER = 'stand-in-signature';

export const signatureOf = (body, secret) => createHmac('sha256', secret).update(body).digest('hex');
