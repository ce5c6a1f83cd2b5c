import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { withoutUndefined } from '@kitna/core';
import { Ajv } from 'ajv';
import { parse } from 'yaml';
import * as z from 'zod';
import {
  cancelRequest,
  confirmRequest,
  envelopeFor,
  initRequest,
  ratingRequest,
  searchRequest,
  selectRequest,
  statusRequest,
  trackRequest,
  type Envelope,
  type OrderDraft,
} from '../../functions/src/partners/ondc/messages';
import { CONFIG, DRAFT, TRIP } from './fixtures';
import { brokenRules, type Rule } from './rules';

export const SCHEMA_FILE = 'openapi-2.0.1.yaml';
export const RULES_FILE = 'rules-2.0.1.yaml';

const DRAFTS: OrderDraft[] = [
  DRAFT,
  {
    ...DRAFT,
    vehicle: { category: 'AUTO_RICKSHAW' },
    ids: { ...DRAFT.ids, paymentId: 'pay-1', orderId: 'order-1' },
  },
];

/** Every kind of message that the adapter can send, in each of its forms. */
const everyMessage = (): Envelope[] => {
  const transaction = { transactionId: randomUUID(), cityCode: 'std:080' };
  const seller = { id: 'seller.example', url: 'https://seller.example/rides' };
  const toSeller = [
    ...DRAFTS.flatMap(draft => [
      selectRequest(draft),
      initRequest(CONFIG, draft),
      confirmRequest(CONFIG, draft),
    ]),
    statusRequest(transaction.transactionId),
    statusRequest(transaction.transactionId, 'order-1'),
    trackRequest('order-1'),
    ...(['rider', 'no_driver', 'abandoned'] as const).flatMap(cause => [
      cancelRequest('order-1', 'SOFT_CANCEL', cause),
      cancelRequest('order-1', 'CONFIRM_CANCEL', cause),
    ]),
    ratingRequest('order-1', 4),
  ];
  return withoutUndefined([
    envelopeFor(CONFIG, transaction, searchRequest(CONFIG, TRIP)),
    ...toSeller.map(request => envelopeFor(CONFIG, transaction, request, seller)),
  ]);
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
  return envelope =>
    brokenRules(rules[envelope.context.action] ?? [], envelope).map(name => `breaks ${name}`);
};

export const checkSentMessages = (schemaFile?: string, rulesFile?: string): string[] => {
  const checkers = [
    ...(schemaFile ? [schemaChecker(schemaFile)] : []),
    ...(rulesFile ? [rulesChecker(rulesFile)] : []),
  ];
  return everyMessage().flatMap(envelope =>
    checkers
      .flatMap(check => check(envelope))
      .map(problem => `Our ${envelope.context.action}: ${problem}`),
  );
};
