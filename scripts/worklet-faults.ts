import ts from 'typescript';

export interface WorkletFault {
  node: ts.Node;
  message: string;
}

/** The worklets Babel plugin turns the inline function arguments of these calls into worklets. */
const WORKLET_CALLER_PATTERN =
  /^(useAnimated(Style|Props|Reaction)|useDerivedValue|useFrameCallback|scheduleOnUI|with(Timing|Spring|Decay|Repeat))$/;
const GESTURE_CALLBACK_PATTERN = /^Gesture\.[\s\S]*\.on[A-Z]\w+$/;

function isProjectNode(node: ts.Node): boolean {
  return !node.getSourceFile().fileName.includes('/node_modules/');
}

function listDescendants(node: ts.Node, descendants: ts.Node[] = []): ts.Node[] {
  node.forEachChild((child) => {
    descendants.push(child);
    listDescendants(child, descendants);
  });
  return descendants;
}

function runsArgumentsOnUiThread(call: ts.CallExpression): boolean {
  const calleeText = call.expression.getText();
  if (!GESTURE_CALLBACK_PATTERN.test(calleeText)) return WORKLET_CALLER_PATTERN.test(calleeText);
  let chain: ts.Node = call;
  while (ts.isPropertyAccessExpression(chain.parent)) chain = chain.parent.parent;
  return !chain.getText().includes('.runOnJS(true)');
}

function isWorklet(node: ts.Node): node is ts.FunctionLikeDeclaration {
  if (!ts.isFunctionLike(node) || !('body' in node) || !node.body) return false;
  if (/^\{\s*'worklet';/.test(node.body.getText())) return true;
  return ts.isCallExpression(node.parent) && runsArgumentsOnUiThread(node.parent);
}

function findDeclaration(checker: ts.TypeChecker, node: ts.Node): ts.Declaration | undefined {
  const symbol = checker.getSymbolAtLocation(node);
  const isImport = symbol !== undefined && (symbol.flags & ts.SymbolFlags.Alias) !== 0;
  return (isImport ? checker.getAliasedSymbol(symbol) : symbol)?.valueDeclaration;
}

function findCallFault(
  checker: ts.TypeChecker,
  worklet: ts.Node,
  call: ts.CallExpression,
): string | null {
  const calleeName = call.expression.getText();
  const declaration = findDeclaration(checker, call.expression);
  if (!declaration || !isProjectNode(declaration)) return null;
  if (ts.findAncestor(declaration, (ancestor) => ancestor === worklet)) return null;

  const implementation = checker.getResolvedSignature(call)?.declaration;
  if (!implementation || !isWorklet(implementation)) return `${calleeName} is not a worklet`;

  // The plugin rewrites a declaration as an assignment, so worklets are not hoisted.
  const isDeclaredLater = declaration.parent === worklet.parent && declaration.pos > worklet.pos;
  return isDeclaredLater ? `${calleeName} is declared after the worklet that captures it` : null;
}

function findFaultsInWorklet(
  checker: ts.TypeChecker,
  worklet: ts.FunctionLikeDeclaration,
): WorkletFault[] {
  const faults: WorkletFault[] = [];
  for (const call of listDescendants(worklet).filter(ts.isCallExpression)) {
    const message = findCallFault(checker, worklet, call);
    if (message !== null) faults.push({ node: call, message });
  }
  for (const { initializer } of worklet.parameters) {
    if (initializer && [initializer, ...listDescendants(initializer)].some(ts.isIdentifier)) {
      faults.push({ node: initializer, message: 'a default parameter cannot read the closure' });
    }
  }
  return faults;
}

/** Returns each use, inside a worklet, of project code that the UI thread cannot run. */
export function findWorkletFaults(program: ts.Program): WorkletFault[] {
  const checker = program.getTypeChecker();
  return program
    .getSourceFiles()
    .filter(isProjectNode)
    .flatMap((sourceFile) => listDescendants(sourceFile).filter(isWorklet))
    .flatMap((worklet) => findFaultsInWorklet(checker, worklet));
}
