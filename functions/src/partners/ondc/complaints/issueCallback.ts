import { idSchema, isoTimeSchema } from '@kitna/core';
import * as z from 'zod';
import type { ComplaintReply } from '../../complaintAdapter';
import { code, listOf, maybe, rupees, text } from '../mapping/fields';

/** All that Kitna keeps of an `on_issue` or `on_issue_status`. */
export interface IssueReport {
  issueId: string;
  /** Null while the seller is processing the issue. */
  reply: ComplaintReply | null;
}

/** Some sellers repeat a code such as `REFUND` as the description, which riders should not see. */
const descriptionSchema = maybe(z.string().refine(value => !/^[A-Z_\s-]*$/.test(value)));

const actionSchema = z.object({
  respondent_action: code,
  short_desc: descriptionSchema,
  updated_at: maybe(isoTimeSchema),
});

const issueSchema = z.object({
  id: text.pipe(idSchema),
  issue_actions: maybe(z.object({ respondent_actions: listOf(actionSchema) })),
  resolution: maybe(
    z.object({
      short_desc: descriptionSchema,
      long_desc: descriptionSchema,
      action_triggered: maybe(code),
      refund_amount: maybe(rupees),
    }),
  ),
  updated_at: maybe(isoTimeSchema),
});

const callbackSchema = z.object({ message: z.object({ issue: issueSchema }) });

/** The latest action decides, because Namma Yatri sends a `resolution` while still processing. */
const getReply = (issue: z.infer<typeof issueSchema>): ComplaintReply | null => {
  const action = issue.issue_actions?.respondent_actions
    .toSorted((a, b) => (a.updated_at ?? '').localeCompare(b.updated_at ?? ''))
    .at(-1);
  const repliedAt = action?.updated_at ?? issue.updated_at;
  if (!action || !repliedAt) return null;
  if (action.respondent_action === 'NEED_MORE_INFO') {
    return { type: 'question', repliedAt, message: action.short_desc };
  }
  if (action.respondent_action !== 'RESOLVED') return null;

  const { long_desc, short_desc, action_triggered, refund_amount } = issue.resolution ?? {};
  return {
    type: 'answer',
    repliedAt,
    message: long_desc ?? short_desc ?? action.short_desc,
    refund: action_triggered === 'REFUND' ? (refund_amount ?? null) : undefined,
  };
};

export const parseIssueReport = (payload: unknown): IssueReport | undefined => {
  const issue = callbackSchema.safeParse(payload).data?.message.issue;
  return issue && { issueId: issue.id, reply: getReply(issue) };
};
