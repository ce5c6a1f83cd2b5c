import { idSchema } from '@kitna/core';
import { Router, urlencoded } from 'express';
import * as z from 'zod';
import { issueCode } from './consent';
import { consentPage } from './consentPage';
import { profileOf } from './roster';

const linkSchema = z.object({ state: z.string(), callbackUrl: z.url({ protocol: /^https?$/ }) });
const formSchema = z.object({ decision: z.enum(['allow', 'deny']) });

/** What a rider sees of a partner when linking an account. */
export const consentRoutes = Router();

consentRoutes
  .route('/consent/:partnerId')
  .get(({ params }, response) => {
    response.send(consentPage(profileOf(idSchema.parse(params.partnerId)).name));
  })
  .post(urlencoded(), ({ params, query, body }, response) => {
    const { state, callbackUrl } = linkSchema.parse(query);
    const back = new URL(callbackUrl);
    back.searchParams.set('state', state);
    if (formSchema.parse(body).decision === 'deny') back.searchParams.set('error', 'access_denied');
    else back.searchParams.set('code', issueCode(params.partnerId));
    response.redirect(303, back.href);
  });
