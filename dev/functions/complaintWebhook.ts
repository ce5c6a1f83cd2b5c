import { PARTNER_TIMEOUT_MS, idSchema } from '@kitna/core';
import * as z from 'zod';
import { createCallbackFunction } from '../../functions/src/partners/callbackFunction';
import type { ComplaintHost, ComplaintReply } from '../../functions/src/partners/complaintAdapter';

const notificationSchema = z.object({
  riderId: idSchema,
  complaintId: idSchema,
  partnerId: idSchema,
});

export type FetchReply = (
  complaint: z.infer<typeof notificationSchema>,
  signal: AbortSignal,
) => Promise<ComplaintReply | null>;

/** A notification is unsigned, so it carries only ids and the reply is fetched from the partner. */
export const createComplaintWebhook = (
  host: ComplaintHost,
  fetchReply: FetchReply,
): ReturnType<typeof createCallbackFunction> =>
  createCallbackFunction({}, async (request, response) => {
    const { data: complaint } = notificationSchema.safeParse(request.body);
    if (!complaint) return void response.sendStatus(400);
    const reply = await fetchReply(complaint, AbortSignal.timeout(PARTNER_TIMEOUT_MS));
    await host.pushComplaintReply(complaint, reply);
    response.sendStatus(204);
  });
