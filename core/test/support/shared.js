import { existsSync } from 'node:fs';
import { join } from 'node:path';

/** Other people's data files stay beside the checkout, out of the project. */
export const sharedPath = (...parts) => join(import.meta.dirname, '../../../../shared', ...parts);

/** The options of a test that reads one of them. */
export const needsShared = { skip: !existsSync(sharedPath('map')) && '../shared is missing' };
