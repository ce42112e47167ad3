import { parseSync, traverse, type NodePath } from '@babel/core';

/** Node and browsers have these; React Native's Hermes does not. */
const MISSING = [
  'Buffer',
  'TextDecoder',
  'crypto',
  'structuredClone',
  'WebAssembly',
];
const GLOBAL_OBJECTS = ['globalThis', 'global', 'window', 'self'];

export interface GlobalUse {
  name: string;
  /** From 1. */
  line: number;
  column: number;
}

/** The missing global that `Buffer` or `globalThis.Buffer` names, if any. */
function missingName(path: NodePath) {
  const { node } = path;
  if (node.type === 'Identifier' && MISSING.includes(node.name)) {
    const declared = path.scope.getBinding(node.name);
    return !declared && path.isReferencedIdentifier() ? node.name : null;
  }
  return node.type === 'MemberExpression' &&
    node.object.type === 'Identifier' &&
    node.property.type === 'Identifier' &&
    GLOBAL_OBJECTS.includes(node.object.name) &&
    MISSING.includes(node.property.name)
    ? node.property.name
    : null;
}

/** Reading a missing variable throws. A missing property throws once it is used. */
function canThrow(path: NodePath) {
  return path.isIdentifier()
    ? !path.parentPath.isUnaryExpression({ operator: 'typeof' })
    : path.key === 'callee' || path.key === 'object';
}

/** Follows variables, as in `const has = typeof Buffer !== 'undefined'`. */
function looksFor(test: NodePath, name: string, seen = new Set<NodePath>()) {
  let found = false;
  const visit = (path: NodePath) => {
    const declaration =
      path.node.type === 'Identifier' &&
      path.scope.getBinding(path.node.name)?.path;
    if (
      declaration &&
      declaration.isVariableDeclarator() &&
      !seen.has(declaration)
    ) {
      found ||= looksFor(declaration, name, seen.add(declaration));
    }
    found ||= missingName(path) === name && !canThrow(path);
  };
  visit(test);
  test.traverse({ enter: visit });
  return found;
}

/** The condition that decides whether a branch runs. */
function conditionOf(branch: NodePath) {
  if (branch.key === 'consequent' || branch.key === 'alternate') {
    return branch.getSibling('test');
  }
  return branch.key === 'right' && branch.parentPath?.isLogicalExpression()
    ? branch.getSibling('left')
    : null;
}

function isCaught(use: NodePath) {
  const edge = use.find(
    path =>
      path.isFunction() ||
      (path.key === 'block' &&
        path.parent.type === 'TryStatement' &&
        !!path.parent.handler),
  );
  return edge?.key === 'block';
}

const isTestedFor = (use: NodePath, name: string) =>
  use.getAncestry().some(branch => {
    const condition = conditionOf(branch);
    return condition && looksFor(condition, name);
  });

/** Uses of a missing global that neither a test for it nor a `catch` protects. */
export function findUnguardedGlobals(code: string) {
  const uses: GlobalUse[] = [];
  const ast = parseSync(code, { configFile: false, sourceType: 'script' });
  traverse(ast!, {
    enter(path) {
      const name = missingName(path);
      if (
        name &&
        canThrow(path) &&
        !isCaught(path) &&
        !isTestedFor(path, name)
      ) {
        const { line, column } = path.node.loc!.start;
        uses.push({ name, line, column });
      }
    },
  });
  return uses;
}
