import { COMPLAINT_CATEGORIES, toIso } from '@kitna/core';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { issueMessageSchema } from '../../../dev/ondc/issueSchemas';
import { parseIssueReport } from '../../../functions/src/partners/ondc/complaints/issueCallback';
import { ACCEPTED, CLOSED, ESCALATED, createSampleIssueRequest } from '../../ondc/issueFixtures';

describe('an issue request', () => {
  it.each(COMPLAINT_CATEGORIES)('about %s passes the strict seller schema', category => {
    const { message } = createSampleIssueRequest({ category });
    expect(issueMessageSchema.safeParse(message).error).toBeUndefined();
  });

  it.each([
    ['a new', {}, { status: 'OPEN', issue_type: 'ISSUE', rating: undefined }, ['OPEN']],
    ['an escalated', ESCALATED, { status: 'OPEN', issue_type: 'GRIEVANCE' }, ['OPEN', 'ESCALATE']],
    ['a resolved', ACCEPTED, { status: 'CLOSED', rating: 'THUMBS-UP' }, ['OPEN', 'CLOSE']],
    [
      'a closed',
      CLOSED,
      { status: 'CLOSED', rating: 'THUMBS-DOWN' },
      ['OPEN', 'ESCALATE', 'CLOSE'],
    ],
  ])('describes %s complaint', (_name, fields, expectedFields, expectedActions) => {
    const actions = expectedActions.map(action => ({ complainant_action: action }));
    expect(createSampleIssueRequest(fields).message).toMatchObject({
      issue: { ...expectedFields, issue_actions: { complainant_actions: actions } },
    });
  });
});

describe('an issue callback', () => {
  const createAction = (action: string, time: number, description?: string) => ({
    respondent_action: action,
    updated_at: toIso(time),
    short_desc: description,
  });
  const parseReply = (actions: unknown, resolution?: unknown) =>
    parseIssueReport({
      message: {
        issue: { id: 'issue1', issue_actions: { respondent_actions: actions }, resolution },
      },
    })?.reply;
  const RESOLVED = createAction('RESOLVED', 2);

  it.each([
    [{ action_triggered: 'REFUND', refund_amount: '64.50' }, { refund: 65 }],
    [{ action_triggered: 'REFUND', short_desc: 'REFUND' }, { refund: null }],
    [{ action_triggered: 'NO-ACTION', refund_amount: '65' }, {}],
    [{ short_desc: 'Found', long_desc: 'ಬ್ಯಾಗ್ ಸಿಕ್ಕಿದೆ' }, { message: 'ಬ್ಯಾಗ್ ಸಿಕ್ಕಿದೆ' }],
  ])('reads the resolution %j', (resolution, expectedFields) => {
    const expected = { type: 'answer', repliedAt: toIso(2), ...expectedFields };
    expect(parseReply([RESOLVED], resolution)).toEqual(expected);
  });

  it('has no reply while it is processing, even with a resolution', () => {
    expect(parseReply([createAction('PROCESSING', 1)], { action_triggered: 'REFUND' })).toBeNull();
  });

  it('goes by the latest action, whatever the order of the list', () => {
    expect(parseReply([createAction('CASCADED', 3), RESOLVED])).toBeNull();
  });

  it.each(['NEED-MORE-INFO', 'NEED_MORE_INFO'])('reads %s as a question', action => {
    expect(parseReply([createAction(action, 1, 'Which colour?')])).toMatchObject({
      type: 'question',
      message: 'Which colour?',
    });
  });

  it('keeps the answer whatever else the lists hold', () => {
    fc.assert(
      fc.property(fc.jsonValue(), fc.jsonValue(), (action, resolution) => {
        expect(parseReply([action, RESOLVED], resolution)?.type).toBe('answer');
      }),
    );
  });
});
