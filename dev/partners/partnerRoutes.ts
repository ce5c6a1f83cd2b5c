import type { RequestListener, ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';
import * as z from 'zod';
import { perform, replyDelayMs, type Outcome } from './actions';
import { logCall, preciseNow } from './callLog';
import { actionSchemas, STATUS } from './protocol';
import { behaviourOf } from './scenarios';

export const PARTNER_PATH_PREFIX = '/partners/';

/** `{partnerId}/{action}` */
const pathSegmentsSchema = z.tuple([z.string(), z.object(actionSchemas).keyof()]);

const sendOutcome = (response: ServerResponse, outcome: Outcome): void => {
  if (typeof outcome === 'object') response.end(JSON.stringify(outcome.json));
  else if (outcome === 'hangUp') response.destroy();
  else if (outcome === 'rubbish') response.end('<h1>Down for maintenance</h1>');
  else response.writeHead(STATUS[outcome]).end();
};

const scheduleResponse = (path: string, body: unknown, response: ServerResponse): void => {
  const pathSegments = path.slice(PARTNER_PATH_PREFIX.length).split('/');
  const [partnerId, action] = pathSegmentsSchema.parse(pathSegments);
  const request = { ...actionSchemas[action].parse(body), partnerId };
  const behaviour = behaviourOf(request.riderId, partnerId);
  const call = logCall(request.riderId, partnerId, action);
  const outcome = perform(action, request, behaviour);

  const sendResponse = (): void => {
    call.answeredAt = preciseNow();
    sendOutcome(response, outcome);
  };
  const timer = setTimeout(sendResponse, replyDelayMs(action, partnerId, behaviour));
  response.on('close', () => {
    clearTimeout(timer);
    if (call.answeredAt === undefined) call.abortedAt = preciseNow();
  });
};

/** Serves the stand-in adapter's calls. */
export const handlePartnerRequest: RequestListener = (request, response) => {
  json(request)
    .then(body => scheduleResponse(request.url ?? '', body, response))
    .catch((error: unknown) => response.writeHead(400).end(String(error)));
};
