import { json, Router, type Response } from 'express';
import * as z from 'zod';
import { perform, replyDelayMs, type Outcome } from './actions';
import { logCall, preciseNow } from './callLog';
import { actionSchemas, STATUS } from './protocol';
import { behaviourOf } from './scenarios';

const actionSchema = z.object(actionSchemas).keyof();

const send = (response: Response, outcome: Outcome): void => {
  if (typeof outcome === 'object') response.json(outcome.json);
  else if (outcome === 'hangUp') response.destroy();
  else if (outcome === 'rubbish') response.send('<h1>Down for maintenance</h1>');
  else response.sendStatus(STATUS[outcome]);
};

/** What the stand-in adapter calls. */
export const partnerRoutes = Router();

partnerRoutes.post('/partners/:partnerId/:action', json(), ({ params, body }, response) => {
  const { partnerId } = params;
  const action = actionSchema.parse(params.action);
  const request = { ...actionSchemas[action].parse(body), partnerId };
  const behaviour = behaviourOf(request.riderId, partnerId);
  const call = logCall(request.riderId, partnerId, action);
  const outcome = perform(action, request, behaviour);

  const reply = (): void => {
    call.answeredAt = preciseNow();
    send(response, outcome);
  };
  const timer = setTimeout(reply, replyDelayMs(action, partnerId, behaviour));
  response.on('close', () => {
    clearTimeout(timer);
    if (call.answeredAt === undefined) call.abortedAt = preciseNow();
  });
});
