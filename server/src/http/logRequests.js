/** Logs the route's pattern and never its address, which can hold a share token or invite code. */
export const logRequests = (log) => (request, response, next) => {
  const start = performance.now();
  response.on('finish', () => {
    const ms = Math.round(performance.now() - start);
    const { method, route } = request;
    log.info({ method, route: route?.path, status: response.statusCode, ms }, 'request');
  });
  next();
};
