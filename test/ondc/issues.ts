import { COMPLAINT_CATEGORIES } from '@kitna/core';
import { parseReply } from '../../functions/src/complaints/parseReply';
import type { ComplaintReply } from '../../functions/src/partners/complaintAdapter';
import { parseIssueReport } from '../../functions/src/partners/ondc/complaints/issueCallback';
import { ACCEPTED, CLOSED, ESCALATED, createSampleIssueRequest } from './issueFixtures';
import { selectValues } from './jsonPath';
import { readCallbacks } from './logs';
import { getText } from './rawValues';
import type { Reading } from './received';
import type { Rule } from './rules';

/** ONDC publishes no schema or rules for `issue_status`. */
export const ISSUE_REQUESTS = [
  ...COMPLAINT_CATEGORIES.map(category => createSampleIssueRequest({ category })),
  ...[ESCALATED, ACCEPTED, CLOSED].map(fields => createSampleIssueRequest(fields)),
];

const SKIPPED_RULES = [
  // IGM 2.0.0.
  'ISSUE_VALIDATION_VERSION_200',
  // Kitna collects no attachments, and sellers' certification logs have none either.
  'REQUIRED_DESCRIPTION_ADDITIONAL_URL',
  'REQUIRED_DESCRIPTION_ADDITIONAL_CONTENT_TYPE',
  'REQUIRED_DESCRIPTION_IMAGES',
];

/** ONDC groups the rules for `issue` by IGM version, and then by the issue's status. */
export const selectIssueRules = (rules: Rule[], envelope: unknown): Rule[] => {
  const [status] = selectValues(envelope, '$.message.issue.status');
  const otherStatusGroup = `ISSUE_VALIDATION_${status === 'OPEN' ? 'CLOSED' : 'OPEN'}`;
  return rules
    .filter(({ _NAME_: name }) => name !== otherStatusGroup && !SKIPPED_RULES.includes(name))
    .flatMap(rule =>
      Array.isArray(rule._RETURN_) ? selectIssueRules(rule._RETURN_, envelope) : rule,
    );
};

/** Some sellers list their actions newest first. Of two with the same time, the later one counts. */
const getLatestAction = (payload: unknown): string => {
  const actions = selectValues(payload, '$.message.issue.issue_actions.respondent_actions');
  const times = actions.map(action => Date.parse(getText(action, '$.updated_at')) || 0);
  return getText(actions[times.lastIndexOf(Math.max(...times))], '$.respondent_action');
};

const findMisread = (payload: unknown, reply?: ComplaintReply): string | undefined => {
  const getLastValue = (path: string) => selectValues(payload, `$.message.issue.${path}`).at(-1);
  const action = getLatestAction(payload);
  if ((action === 'RESOLVED') !== (reply?.type === 'answer')) {
    return `the action "${action}" was read as ${reply?.type ?? 'no reply'}`;
  }
  const amount = Math.round(Number(getLastValue('resolution.refund_amount')));
  const isRefund =
    action === 'RESOLVED' && getLastValue('resolution.action_triggered') === 'REFUND';
  if (isRefund && amount > 0 && reply?.refund !== amount) {
    return `the refund ${amount} was read as ${reply?.refund}`;
  }
  return undefined;
};

/** Reads IGM callbacks of any `context.version`, because sellers disagree on its value. */
export const createIssueReadings = (directory: string): Reading[] =>
  readCallbacks(directory, /^on_issue(_status)?$/).map(({ file, action, payload }) => {
    const report = parseIssueReport(payload);
    if (!report) return { file, action, problem: 'message.issue.id is not readable' };
    const reply = parseReply(report.reply);
    return { file, action, issueId: report.issueId, reply, problem: findMisread(payload, reply) };
  });
