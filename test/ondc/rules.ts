import { selectValues } from './jsonPath';

/** One of ONDC's validation rules: a group of rules, or an expression over its own other fields. */
export interface Rule {
  _NAME_: string;
  _RETURN_: string | Rule[];
  _SCOPE_?: string;
  /** The rule is skipped where this holds. */
  _CONTINUE_?: string;
  /** A JSONPath, or a list of values. */
  [variable: string]: unknown;
}

const holds = (expression: string, rule: Rule, scope: unknown): boolean => {
  const [, negated] = /^!\((.*)\)$/.exec(expression) ?? [];
  if (negated) return !holds(negated, rule, scope);

  const [, subject, operator, operand = ''] =
    /^(\w+) (are present|all in|follow regex) ?(\w*)$/.exec(expression) ?? [];
  if (!subject) throw new Error(`Unsupported rule: ${expression}`);
  const values = selectValues(scope, String(rule[subject]));
  const list = rule[operand] as string[];
  const isRight = (value: unknown): boolean => {
    if (operator === 'are present') return value !== '';
    if (operator === 'all in') return list.includes(value as string);
    return list.every(pattern => new RegExp(pattern).test(String(value)));
  };
  return values.length > 0 && values.every(isRight);
};

/** The names of the rules that a message breaks. */
export const brokenRules = (rules: Rule[], message: unknown): string[] =>
  rules.flatMap(rule => {
    const { _RETURN_: test, _CONTINUE_: skip, _SCOPE_: scopes = '$' } = rule;
    if (Array.isArray(test)) return brokenRules(test, message);
    const passes = (scope: unknown): boolean =>
      (skip !== undefined && holds(skip, rule, scope)) || holds(test, rule, scope);
    return selectValues(message, scopes).every(passes) ? [] : rule._NAME_;
  });
