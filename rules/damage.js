import { z } from 'zod';
import { id, oneOf, text } from './fields.js';

export const newReport = z.object({
    boatId: id,
    description: text(2000, 'Say what is damaged, and where on the boat.'),
    severity: z.enum(['minor', 'unsafe'], 'Say whether it is minor or unsafe.'),
});

export const reportMove = z.object({ status: oneOf(['open', 'in_repair', 'resolved']) });

/** Whether a report holds its boat out of service. It takes effect only once its photo has arrived. */
export const groundsBoat = ({ severity, status, photoKey }) =>
    severity === 'unsafe' && status !== 'resolved' && photoKey !== null;
