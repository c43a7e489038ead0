import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { isStorageFull, isUnavailable } from '../db/faults';
import { HttpError } from '../httpError';
import type { Log } from '../services';

function send(reply: FastifyReply, refusal: HttpError): void {
  reply.code(refusal.status).headers(refusal.headers).type('application/json').send(refusal.body);
}

function refusalFor(error: FastifyError): HttpError {
  const { statusCode = 500 } = error;
  if (statusCode === 413) {
    return new HttpError('TOO_LARGE', 'The request is too large.');
  }
  if (statusCode < 500) {
    const message =
      statusCode === 415
        ? 'The server does not take this Content-Type here.'
        : 'The request could not be read.';
    return Object.assign(new HttpError('BAD_REQUEST', message), { status: statusCode });
  }
  if (isStorageFull(error)) {
    return new HttpError(
      'STORAGE_FULL',
      "The server's disk is full, so nothing was saved. Free some space and try again.",
    );
  }
  if (isUnavailable(error)) {
    return new HttpError('UNAVAILABLE', 'The database is not answering. Try again in a moment.');
  }
  return new HttpError('INTERNAL', 'Something went wrong on the server. Try again.');
}

export function refuseBadUrl(
  _error: FastifyError,
  _request: FastifyRequest,
  reply: FastifyReply,
): void {
  send(reply, new HttpError('BAD_REQUEST', 'The address could not be read.'));
}

export function answerErrors(app: FastifyInstance, log: Log): void {
  app.setNotFoundHandler((_request, reply) =>
    send(reply, new HttpError('NOT_FOUND', 'There is nothing at this address.')),
  );
  app.setErrorHandler((error: FastifyError, request, reply) => {
    if (error instanceof HttpError) {
      return send(reply, error);
    }
    const refusal = refusalFor(error);
    if (refusal.status >= 500) {
      // The route's pattern and the error's own words only: addresses, bodies and rows hold personal data.
      const cause = refusal.body.code === 'INTERNAL' ? error.stack : error.message || error.code;
      log(
        `${request.method} ${request.routeOptions.url} failed with ${refusal.body.code}: ${cause}`,
      );
    }
    send(reply, refusal);
  });
}
