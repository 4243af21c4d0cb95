import ts from 'typescript';

export interface IndexField {
  fieldPath: string;
  order: 'ASCENDING' | 'DESCENDING';
}

/** The parts of a query that decide its index. A name that is not a literal is DYNAMIC_NAME. */
export interface QueryShape {
  line: number;
  collectionId: string;
  queryScope: 'COLLECTION' | 'COLLECTION_GROUP';
  equalityFields: string[];
  /** The orderBy fields, then the remaining range fields, as Firestore orders them. */
  orderedFields: IndexField[];
}

const DYNAMIC_NAME = '(dynamic)';

function getCalleeName({ expression }: ts.CallExpression): string {
  return ts.isPropertyAccessExpression(expression) ? expression.name.text : expression.getText();
}

function getLiteral(node: ts.Node | undefined): string {
  return node && ts.isStringLiteralLike(node) ? node.text : DYNAMIC_NAME;
}

/** Returns the calls of `query(a(), b())` (web SDK) or `x.a().b()` (Admin SDK), left to right. */
function listCalls(node: ts.Node): ts.CallExpression[] {
  if (!ts.isCallExpression(node)) return [];
  if (ts.isPropertyAccessExpression(node.expression)) {
    return [...listCalls(node.expression.expression), node];
  }
  return getCalleeName(node) === 'query' ? node.arguments.flatMap(listCalls) : [node];
}

function describeQuery(calls: ts.CallExpression[], line: number): QueryShape {
  const getArguments = (name: string) =>
    calls
      .filter((call) => getCalleeName(call) === name)
      // Every index ends with the document id.
      .filter((call) => !call.arguments[0].getText().endsWith('documentId()'))
      .map((call) => call.arguments.map(getLiteral));
  const isEquality = ([, operator]: string[]) => operator === '==' || operator === 'in';

  const filters = getArguments('where');
  const orderedFields: IndexField[] = getArguments('orderBy').map(([fieldPath, direction]) => ({
    fieldPath,
    order: direction === 'desc' ? 'DESCENDING' : 'ASCENDING',
  }));
  const order = orderedFields.at(-1)?.order ?? 'ASCENDING';
  for (const [fieldPath] of filters.filter((filter) => !isEquality(filter)).sort()) {
    if (orderedFields.every((field) => field.fieldPath !== fieldPath)) {
      orderedFields.push({ fieldPath, order });
    }
  }

  const [groupArguments] = getArguments('collectionGroup');
  return {
    line,
    collectionId: (groupArguments ?? getArguments('collection').at(-1))?.at(-1) ?? DYNAMIC_NAME,
    queryScope: groupArguments ? 'COLLECTION_GROUP' : 'COLLECTION',
    equalityFields: filters.filter(isEquality).map(([fieldPath]) => fieldPath),
    orderedFields,
  };
}

/** Returns every filtered or ordered Firestore query in sourceText. */
export function findQueries(sourceText: string): QueryShape[] {
  const sourceFile = ts.createSourceFile('source.ts', sourceText, ts.ScriptTarget.Latest, true);
  const describedCalls = new Set<ts.Node>();
  const queries: QueryShape[] = [];

  function visitNode(node: ts.Node): void {
    const calls = listCalls(node).filter((call) => !describedCalls.has(call));
    if (calls.some((call) => ['where', 'orderBy'].includes(getCalleeName(call)))) {
      const { line } = sourceFile.getLineAndCharacterOfPosition(node.getStart());
      queries.push(describeQuery(calls, line + 1));
      for (const call of calls) describedCalls.add(call);
    }
    ts.forEachChild(node, visitNode);
  }

  visitNode(sourceFile);
  return queries;
}
