import { startServer } from '../../src/server.js';
import { withHelpers } from './helpers.js';

/** The real server, in this process. */
export const startTestServer = withHelpers(startServer);
