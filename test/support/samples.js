import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

// Replies recorded from the real services. They are others' data, so they are kept outside the repository.
const FOLDER = process.env.SAMPLES_DIR ?? fileURLToPath(new URL('../../../shared/data', import.meta.url));

/** The options of a test that reads samples. */
export const needsSamples = { skip: !existsSync(FOLDER) && 'needs the recorded samples in SAMPLES_DIR' };

export const readSample = (name) => readFileSync(join(FOLDER, name), 'utf8');
