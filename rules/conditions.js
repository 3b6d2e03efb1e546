import { z } from 'zod';
import { millis } from './clubTime.js';
import { text } from './fields.js';

const STALE_AFTER_MS = 6 * 3_600_000;

export const isStale = ({ readAt }, now) => now - millis(readAt) > STALE_AFTER_MS;

/** The number in a link to a station on the public flood website, or null. It is not the station's id. */
export const readFloodSiteNumber = (pasted) => /\/station\/(\d+)/i.exec(pasted)?.[1] ?? null;

export const gaugeSearch = z.object({ search: text(300, "Enter a station's name, its id or a link to it.") });
