import {
  MAX_COMPLAINT_LENGTH,
  isoTimeSchema,
  omitIfInvalid,
  reportedPriceSchema,
  normalizeParagraphs,
} from '@kitna/core';
import * as z from 'zod';
import type { ComplaintReply } from '../partners/complaintAdapter';

const truncateMessage = (message: string): string =>
  message.length > MAX_COMPLAINT_LENGTH ? `${message.slice(0, MAX_COMPLAINT_LENGTH)}…` : message;

const messageSchema = z.string().overwrite(truncateMessage).overwrite(normalizeParagraphs).min(1);

const replySchema = z.object({
  type: z.enum(['answer', 'question']),
  repliedAt: isoTimeSchema,
  message: omitIfInvalid(messageSchema),
  refund: omitIfInvalid(reportedPriceSchema.nullable()),
});

/** Validates what an adapter returned. An invalid `message` or `refund` is dropped from the reply. */
export const parseReply = (reply: unknown): ComplaintReply | undefined =>
  replySchema.safeParse(reply).data;
