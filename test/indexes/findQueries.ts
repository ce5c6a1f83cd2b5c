// Finds the Firestore queries of both SDKs in source code, without running it.
import path from 'node:path';
import ts from 'typescript';
import { createEvaluator, getCalleeName, type CallBindings, type Term } from './evaluate';

export interface Query {
  /** The file and line. */
  location: string;
  terms: Term[];
}

const CONSTRAINT_NAMES = ['where', 'orderBy'];

const listCalls = (root: ts.Node): ts.CallExpression[] => {
  const calls: ts.CallExpression[] = [];
  const visitNode = (node: ts.Node): void => {
    if (ts.isCallExpression(node)) calls.push(node);
    node.forEachChild(visitNode);
  };
  visitNode(root);
  return calls;
};

const getLocation = (node: ts.Node): string => {
  const sourceFile = node.getSourceFile();
  const { line } = sourceFile.getLineAndCharacterOfPosition(node.getStart());
  return `${path.relative('', sourceFile.fileName)}:${line + 1}`;
};

const isConstraint = (call: ts.CallExpression): boolean =>
  CONSTRAINT_NAMES.includes(getCalleeName(call));

const hasLaterConstraint = ({ parent }: ts.CallExpression): boolean =>
  ts.isPropertyAccessExpression(parent) &&
  ts.isCallExpression(parent.parent) &&
  (isConstraint(parent.parent) || hasLaterConstraint(parent.parent));

/** The client SDK's `query(…)`, or the last constraint in a method chain of the Admin SDK. */
const isQuery = (call: ts.CallExpression): boolean =>
  ts.isPropertyAccessExpression(call.expression)
    ? isConstraint(call) && !hasLaterConstraint(call)
    : getCalleeName(call) === 'query';

/**
 * Returns a query for each branch of a conditional and each caller of a helper function. A
 * constraint that reaches no query is returned as an unresolved query, so none goes unchecked.
 */
export const findQueries = (fileNames: string[]): Query[] => {
  const program = ts.createProgram(fileNames, {
    noLib: true,
    noResolve: true,
    types: [],
    module: ts.ModuleKind.Preserve,
    jsx: ts.JsxEmit.Preserve,
    paths: { '@kitna/core': [path.resolve('core/src/index.ts')] },
  });
  const { evaluate, resolveFunction } = createEvaluator(program.getTypeChecker());
  const calls = program.getSourceFiles().flatMap(listCalls);

  const evaluateForCallers = (query: ts.CallExpression, bindings: CallBindings): Term[][] => {
    const alternatives = evaluate(query, bindings);
    const unboundFunction = alternatives.flat().find(term => term.unboundFunction)?.unboundFunction;
    if (!unboundFunction) return alternatives;
    const callers = calls.filter(call => resolveFunction(call.expression) === unboundFunction);
    if (callers.length === 0) return alternatives;
    return callers.flatMap(caller =>
      evaluateForCallers(query, new Map([...bindings, [unboundFunction, caller]])),
    );
  };

  const queries = calls
    .filter(isQuery)
    .flatMap(query =>
      evaluateForCallers(query, new Map()).map(terms => ({ location: getLocation(query), terms })),
    );
  const reachedNodes = new Set(queries.flatMap(({ terms }) => terms.map(term => term.node)));
  const strayConstraints = calls.filter(call => isConstraint(call) && !reachedNodes.has(call));
  return [
    ...queries,
    ...strayConstraints.map((node): Query => ({
      location: getLocation(node),
      terms: [{ kind: 'unknown', node }],
    })),
  ];
};
