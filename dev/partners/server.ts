import cors from 'cors';
import express, { type ErrorRequestHandler, type Express } from 'express';
import * as z from 'zod';
import { ondcNetwork } from '../ondc/network';
import { consentRoutes } from './consentRoutes';
import { controlRoutes } from './controlRoutes';
import { partnerRoutes } from './partnerRoutes';

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

const explainBadInput: ErrorRequestHandler = (error, _request, response, next) => {
  if (error instanceof z.ZodError) response.status(400).type('text').send(z.prettifyError(error));
  else next(error);
};

export const createPartnersApp = (): Express =>
  express()
    .disable('etag')
    .use(partnerRoutes)
    .use(consentRoutes)
    .use('/ondc', ondcNetwork)
    .use(cors({ origin: LOOPBACK_ORIGIN }), controlRoutes)
    .use(explainBadInput);
