import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { withoutUndefined } from '@kitna/core';
import { Ajv } from 'ajv';
import { parse } from 'yaml';
import * as z from 'zod';
import {
  createEnvelope,
  type Envelope,
  type Request,
} from '../../functions/src/partners/ondc/mapping/envelope';
import {
  createCancelRequest,
  createConfirmRequest,
  createInitRequest,
  createRatingRequest,
  createSearchRequest,
  createSelectRequest,
  createStatusRequest,
  createStopAlertsRequest,
  createTrackRequest,
  createTransactionStatusRequest,
  type OrderDraft,
} from '../../functions/src/partners/ondc/mapping/requests';
import { VERSION } from '../../functions/src/partners/ondc/protocol';
import { CONFIG, DRAFT, RENTAL, SCHEDULED_AT, TRIP } from './fixtures';
import { ISSUE_REQUESTS, selectIssueRules } from './issues';
import { brokenRules, type Rule } from './rules';

export const SCHEMA_FILE = `openapi-${VERSION}.yaml`;
export const RULES_FILE = `rules-${VERSION}.yaml`;

const TRANSACTION = { transactionId: randomUUID(), cityCode: 'std:080' };
const SELLER = { id: 'seller.example', url: 'https://seller.example/rides' };

const createBookingRequests = (draft: OrderDraft): Request[] => [
  createSelectRequest(draft),
  createInitRequest(CONFIG, draft),
  createConfirmRequest(CONFIG, draft),
];

const ADD_ONS = [
  { id: 'hour', count: 2 },
  { id: 'km', count: 2 },
];

const DRAFTS: OrderDraft[] = [
  DRAFT,
  { ...DRAFT, trip: { ...TRIP, scheduledAt: SCHEDULED_AT } },
  { ...DRAFT, trip: RENTAL },
  { ...DRAFT, trip: RENTAL, addOns: ADD_ONS },
  { ...DRAFT, trip: { ...RENTAL, scheduledAt: SCHEDULED_AT }, addOns: ADD_ONS },
];

/** Every kind of standard message that the adapter sends, in each of its forms. */
const STANDARD_REQUESTS: Request[] = [
  ...DRAFTS.flatMap(draft => [
    createSearchRequest(CONFIG, draft.trip),
    ...createBookingRequests(draft),
  ]),
  ...createBookingRequests({
    ...DRAFT,
    vehicle: { category: 'AUTO_RICKSHAW' },
    ids: { ...DRAFT.ids, paymentId: 'pay-1', orderId: 'order-1' },
    sellerTerms: { STATIC_TERMS: 'https://seller.example/terms' },
  }),
  createStatusRequest('order-1'),
  createTransactionStatusRequest(TRANSACTION.transactionId),
  createTrackRequest('order-1'),
  ...(['rider', 'no_driver', 'abandoned'] as const).flatMap(cause => [
    createCancelRequest('order-1', 'SOFT_CANCEL', cause),
    createCancelRequest('order-1', 'CONFIRM_CANCEL', cause),
  ]),
  createRatingRequest('order-1', 4),
  ...ISSUE_REQUESTS,
];

/** Namma Yatri requires these forms, which ONDC's rules do not list. Only the schema applies. */
const SELLER_SPECIFIC_REQUESTS: Request[] = [
  createStopAlertsRequest(TRANSACTION.transactionId, 'rider'),
  ...createBookingRequests({ ...DRAFT, vehicle: { category: 'CAB', variant: 'SUV_PLUS' } }),
];

const toEnvelope = (request: Request): Envelope => {
  const seller = request.action === 'search' ? undefined : SELLER;
  return withoutUndefined(createEnvelope(CONFIG, TRANSACTION, request, seller));
};

type Checker = (envelope: Envelope) => string[];

const readYaml = <Content>(file: string): Content =>
  parse(readFileSync(file, 'utf8'), { maxAliasCount: -1 });

const fits =
  (schema: z.ZodType) =>
  (value: string): boolean =>
    schema.safeParse(value).success;

const schemaChecker = (file: string): Checker => {
  const formats = { uuid: fits(z.uuid()), uri: fits(z.url()), 'date-time': fits(z.iso.datetime()) };
  const ajv = new Ajv({ strict: false, allErrors: true, logger: false, formats }).addSchema(
    readYaml<object>(file),
    'api',
  );
  return envelope => {
    const schema = `api#/paths/~1${envelope.context.action}/post/requestBody/content/application~1json/schema`;
    return ajv.validate(schema, envelope) ? [] : [ajv.errorsText()];
  };
};

const rulesChecker = (file: string): Checker => {
  const rules = readYaml<{ _TESTS_: Partial<Record<string, Rule[]>> }>(file)._TESTS_;
  return envelope => {
    const { action } = envelope.context;
    const actionRules = rules[action] ?? [];
    const applicableRules =
      action === 'issue' ? selectIssueRules(actionRules, envelope) : actionRules;
    return brokenRules(applicableRules, envelope).map(name => `breaks ${name}`);
  };
};

const checkRequests = (requests: Request[], check: Checker): string[] =>
  requests.flatMap(request =>
    check(toEnvelope(request)).map(problem => `Our ${request.action}: ${problem}`),
  );

export const checkSentMessages = (schemaFile?: string, rulesFile?: string): string[] => {
  const allRequests = [...STANDARD_REQUESTS, ...SELLER_SPECIFIC_REQUESTS];
  return [
    ...(schemaFile ? checkRequests(allRequests, schemaChecker(schemaFile)) : []),
    ...(rulesFile ? checkRequests(STANDARD_REQUESTS, rulesChecker(rulesFile)) : []),
  ];
};
