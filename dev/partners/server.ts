import cors from 'cors';
import express, { type ErrorRequestHandler } from 'express';
import type { RequestListener } from 'node:http';
import * as z from 'zod';
import { ondcNetwork } from '../ondc/network';
import { complaintRoutes } from './complaintRoutes';
import { consentRoutes } from './consentRoutes';
import { controlRoutes } from './controlRoutes';
import { handlePartnerRequest, PARTNER_PATH_PREFIX } from './partnerRoutes';

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

const explainBadInput: ErrorRequestHandler = (error, _request, response, next) => {
  if (error instanceof z.ZodError) response.status(400).type('text').send(z.prettifyError(error));
  else next(error);
};

const app = express()
  .disable('etag')
  .use(consentRoutes)
  .use('/ondc', ondcNetwork)
  .use(cors({ origin: LOOPBACK_ORIGIN }), controlRoutes, complaintRoutes)
  .use(explainBadInput);

/** Partner calls bypass Express, so that one process can stand in for every partner under load. */
export const handleRequest: RequestListener = (request, response) => {
  if (request.url?.startsWith(PARTNER_PATH_PREFIX)) handlePartnerRequest(request, response);
  else app(request, response);
};
