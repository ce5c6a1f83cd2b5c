// Reduces an expression to the parts of a Firestore query. It follows constants, conditionals,
// arrays and calls of the project's functions. Anything else is an `unknown` term.
import ts from 'typescript';

export interface Term {
  kind: 'string' | 'collection' | 'collectionGroup' | 'where' | 'orderBy' | 'unknown';
  node: ts.Node;
  /** A string's value, a collection's id or a constraint's field path. */
  name?: string;
  /** A filter's operator or a sort direction. */
  modifier?: string;
  /** The term is unknown because it depends on an argument of this function. */
  unboundFunction?: ts.Node;
}

/** For each function, the call that supplies its arguments. */
export type CallBindings = Map<ts.Node, ts.CallExpression>;

/** One list of terms for each value that an expression can have. */
type Alternatives = Term[][];

export const DOCUMENT_ID = '__name__';

/** Calls that do not change which index a query needs. */
const INDEX_NEUTRAL_PATTERN =
  /^(limit|limitToLast|offset|startAt|startAfter|endAt|endBefore|select|withConverter)$/;

export const getCalleeName = ({ expression }: ts.CallExpression): string =>
  (ts.isPropertyAccessExpression(expression) ? expression.name : expression).getText();

/** The Cartesian product of the operands. */
const concatenate = (operands: Alternatives[]): Alternatives =>
  operands.reduce(
    (prefixes, suffixes) => prefixes.flatMap(prefix => suffixes.map(end => [...prefix, ...end])),
    [[]],
  );

const listReturnValues = (body: ts.Node): ts.Expression[] => {
  if (ts.isExpression(body)) return [body];
  const values: ts.Expression[] = [];
  const visitNode = (node: ts.Node): void => {
    if (ts.isReturnStatement(node) && node.expression) values.push(node.expression);
    else if (!ts.isFunctionLike(node)) node.forEachChild(visitNode);
  };
  visitNode(body);
  return values;
};

/** For `name` in `NAMES.map(name => …)`, returns `NAMES`. */
const getMappedArray = (parameter: ts.ParameterDeclaration): ts.Expression | undefined => {
  const call = parameter.parent.parent;
  const isElement = parameter === parameter.parent.parameters[0];
  const isMapCallback = ts.isCallExpression(call) && getCalleeName(call) === 'map';
  return isElement && isMapCallback ? call.expression.expression : undefined;
};

/** Only a path's last segment, which is the collection's id, selects an index. */
const getLastSegment = (collectionPath: string): string => collectionPath.split('/').at(-1);

export const createEvaluator = (checker: ts.TypeChecker) => {
  const getDeclaration = (node: ts.Node): ts.Declaration | undefined => {
    const symbol = checker.getSymbolAtLocation(node);
    const isImport = symbol && symbol.flags & ts.SymbolFlags.Alias;
    return (isImport ? checker.getAliasedSymbol(symbol) : symbol)?.valueDeclaration;
  };

  const getConstantValue = (node: ts.Node): ts.Expression | undefined => {
    const declaration = getDeclaration(node);
    if (!declaration) return undefined;
    const isConstant =
      ts.isVariableDeclaration(declaration) && declaration.parent.flags & ts.NodeFlags.Const;
    return isConstant || ts.isPropertyAssignment(declaration) ? declaration.initializer : undefined;
  };

  const resolveFunction = (callee: ts.Node): ts.FunctionLikeDeclaration | undefined => {
    const value = getConstantValue(callee) ?? getDeclaration(callee);
    return value && ts.isFunctionLike(value) && value.body ? value : undefined;
  };

  const evaluateReference = (node: ts.Node, bindings: CallBindings): Alternatives => {
    const declaration = getDeclaration(node);
    if (declaration && ts.isParameter(declaration)) {
      const mappedArray = getMappedArray(declaration);
      if (mappedArray)
        return evaluate(mappedArray, bindings)
          .flat()
          .map(term => [term]);

      const call = bindings.get(declaration.parent);
      if (!call) return [[{ kind: 'unknown', node, unboundFunction: declaration.parent }]];
      const index = declaration.parent.parameters.indexOf(declaration);
      const values = declaration.dotDotDotToken
        ? call.arguments.slice(index)
        : [call.arguments[index] ?? declaration.initializer].filter(Boolean);
      return evaluateAll(values, bindings);
    }
    const value = getConstantValue(node);
    return value ? evaluate(value, bindings) : [[{ kind: 'unknown', node }]];
  };

  const evaluateCall = (node: ts.CallExpression, bindings: CallBindings): Alternatives => {
    const projectFunction = resolveFunction(node.expression);
    if (projectFunction) {
      const innerBindings = new Map([...bindings, [projectFunction, node]]);
      return listReturnValues(projectFunction.body).flatMap(value =>
        evaluate(value, innerBindings),
      );
    }

    const name = getCalleeName(node);
    const receiver = ts.isPropertyAccessExpression(node.expression)
      ? [node.expression.expression]
      : [];
    const createTerm = (kind: Term['kind'], args: readonly ts.Node[]): Alternatives =>
      evaluateAll(args, bindings).map(terms =>
        terms.every(term => term.kind === 'string')
          ? [{ kind, node, name: getLastSegment(terms[0].name), modifier: terms[1]?.name }]
          : [{ ...terms.find(term => term.kind !== 'string'), kind: 'unknown', node }],
      );

    if (name === 'query') return evaluateAll(node.arguments, bindings);
    if (name === 'documentId') return [[{ kind: 'string', node, name: DOCUMENT_ID }]];
    if (name === 'collection' || name === 'collectionGroup') {
      return createTerm(name, node.arguments.slice(-1));
    }
    if (name === 'where' || name === 'orderBy') {
      return concatenate([
        evaluateAll(receiver, bindings),
        createTerm(name, node.arguments.slice(0, 2)),
      ]);
    }
    return INDEX_NEUTRAL_PATTERN.test(name)
      ? evaluateAll(receiver, bindings)
      : [[{ kind: 'unknown', node }]];
  };

  const evaluateTemplate = (node: ts.TemplateExpression, bindings: CallBindings): Alternatives => {
    const { expression, literal } = node.templateSpans.at(-1);
    if (literal.text.includes('/')) return [[{ kind: 'string', node, name: literal.text }]];
    const precedingLiteral = node.templateSpans.at(-2)?.literal ?? node.head;
    const isWholeSegment = literal.text === '' && precedingLiteral.text.endsWith('/');
    return isWholeSegment ? evaluate(expression, bindings) : [[{ kind: 'unknown', node }]];
  };

  const evaluateAll = (nodes: readonly ts.Node[], bindings: CallBindings): Alternatives =>
    concatenate(nodes.map(node => evaluate(node, bindings)));

  const evaluate = (node: ts.Node, bindings: CallBindings): Alternatives => {
    if (ts.isStringLiteralLike(node)) return [[{ kind: 'string', node, name: node.text }]];
    if (ts.isTemplateExpression(node)) return evaluateTemplate(node, bindings);
    if (ts.isCallExpression(node)) return evaluateCall(node, bindings);
    if (ts.isArrayLiteralExpression(node)) return evaluateAll(node.elements, bindings);
    if (ts.isConditionalExpression(node)) {
      return [...evaluate(node.whenTrue, bindings), ...evaluate(node.whenFalse, bindings)];
    }
    if (ts.isParenthesizedExpression(node) || ts.isAsExpression(node) || ts.isSpreadElement(node)) {
      return evaluate(node.expression, bindings);
    }
    return evaluateReference(node, bindings);
  };

  return { evaluate, resolveFunction };
};
