import { ApiError } from './errors';
import type { Route } from './route';

const RETRY_AFTER_SECONDS = 30;

/** Bounds the memory that `route` uses on one instance. A further request is refused before its upload is read. */
export function limitConcurrency(maxRequestCount: number, route: Route): Route {
  let requestCount = 0;
  return {
    ...route,
    async serve(context, request, response) {
      if (requestCount >= maxRequestCount) {
        const message = `${route.operationId} is limited to ${maxRequestCount} concurrent requests`;
        throw new ApiError('rate_limited', message, { retryAfterSeconds: RETRY_AFTER_SECONDS });
      }
      requestCount += 1;
      try {
        await route.serve(context, request, response);
      } finally {
        requestCount -= 1;
      }
    },
  };
}
