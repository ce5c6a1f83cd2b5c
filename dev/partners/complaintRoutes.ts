import { json, Router } from 'express';
import * as z from 'zod';
import { addReply, complaintEvents, listComplaints } from './complaints';
import { COMPLAINT_WEBHOOK } from './protocol';
import { ROSTER } from './roster';

const replyRequestSchema = z.strictObject({
  /** Default: the rider's latest complaint that is not closed. */
  complaintId: z.string().optional(),
  type: z.enum(['answer', 'question']).default('answer'),
  message: z.string().optional(),
  refund: z.number().nullish(),
  /** If false, Kitna learns of the reply only by polling. */
  push: z.boolean().default(true),
});
export type ReplyRequest = z.input<typeof replyRequestSchema>;

/** Control calls for the complaints of direct partners and ONDC sellers alike. */
export const complaintRoutes = Router();

complaintRoutes.get('/complaints/:uid', ({ params }, response) =>
  response.json(listComplaints(params.uid)),
);

complaintRoutes.post('/complaints/:uid/reply', json({ type: '*/*' }), (request, response) => {
  const { complaintId, push, ...reply } = replyRequestSchema.parse(request.body ?? {});
  const complaint = listComplaints(request.params.uid).findLast(candidate =>
    complaintId ? candidate.complaintId === complaintId : !candidate.actions.includes('close'),
  );
  if (!complaint) return response.status(404).send('This rider has no such complaint.');
  addReply(complaint, reply);
  if (push) complaintEvents.emit('reply', complaint);
  return response.json(complaint);
});

complaintEvents.on('reply', ({ complaintId, riderId, partnerId }) => {
  if (!ROSTER.some(({ id }) => id === partnerId)) return;
  fetch(`${process.env.KITNA_FUNCTIONS_URL}/${COMPLAINT_WEBHOOK}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ complaintId, riderId, partnerId }),
  }).catch(console.error);
});
