/** Addresses hold tokens and coordinates, so a request is logged by the pattern that it matched. */
export const logRequests =
  ({ log }) =>
  (request, response, next) => {
    const start = performance.now();
    response.on('finish', () => {
      const { statusCode: status } = response;
      const facts = {
        method: request.method,
        route: request.route?.path,
        status,
        ms: Math.round(performance.now() - start),
      };
      log[status >= 500 ? 'warn' : 'debug'](facts, 'request');
    });
    next();
  };
