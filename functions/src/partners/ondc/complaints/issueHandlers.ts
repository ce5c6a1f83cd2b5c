import type { ComplaintHost } from '../../complaintAdapter';
import { deliverToWaitingRequest } from '../flows/receiving';
import { parseAnswer } from '../mapping/callback';
import type { Address } from '../mapping/envelope';
import type { CallbackHandler, CallbackHandlers } from '../network/endpoint';
import { Rejection } from '../network/rejection';
import { parseIssueReport, type IssueReport } from './issueCallback';
import { readIssueClaim } from '../storage/issueClaims';

const applyReport = async (
  host: ComplaintHost,
  address: Address,
  { issueId, reply }: IssueReport,
): Promise<void> => {
  const claim = await readIssueClaim(issueId);
  if (claim?.sellerId !== address.bpp_id || claim.transactionId !== address.transaction_id) {
    throw new Rejection(404, 'This seller has no such issue in this transaction');
  }
  const { userId: riderId, partnerId } = claim;
  await host.pushComplaintReply({ riderId, complaintId: issueId, partnerId }, reply);
};

export const createIssueHandlers = (host: ComplaintHost): CallbackHandlers => {
  const handleIssue: CallbackHandler = async ({ address, payload }) => {
    const { errorCode } = parseAnswer(payload);
    if (!errorCode) {
      const report = parseIssueReport(payload);
      if (!report) throw new Rejection(400, 'message.issue.id is missing or invalid');
      await applyReport(host, address, report);
    }
    await deliverToWaitingRequest(address, { errorCode });
  };
  return { on_issue: handleIssue, on_issue_status: handleIssue };
};
