// A browser and Jest run every worklet on the JavaScript thread, where any call succeeds. This
// reads the code that Metro ships to a phone instead, after React Compiler has rewritten it.
import { parseSync, transformSync, traverse } from '@babel/core';

const NATIVE_CALLER = {
  name: 'metro',
  platform: 'ios',
  engine: 'hermes',
  supportsReactCompiler: true,
  supportsStaticESM: true,
};

/** These objects hold services, refs or React elements, and a worklet copies all that it captures. */
const UNSERIALIZABLE_NAME = /^(props|children|context|services|editor|controller|\w*Ref)$/;

/** A prop with this suffix holds a worklet. It is checked where it is passed. */
const WORKLET_PROP_NAME = /Worklet$/;

const isWorkletFactory = (path) =>
  path.isCallExpression() && /Factory$/.test(path.node.callee.id?.name ?? '');

/** Returns what `path` can evaluate to, through variables and the compiler's cache slots. */
function resolveValues(path) {
  const binding = path.isIdentifier() && path.scope.getBinding(path.node.name);
  if (!binding) return [path];
  if (!binding.path.isVariableDeclarator() || !binding.path.get('id').isIdentifier()) {
    return [binding.path];
  }
  return [binding.path.get('init'), ...binding.constantViolations.map((item) => item.get('right'))]
    .filter((value) => value.node && value.node.object?.name !== '$')
    .flatMap(resolveValues);
}

function runsOnJavaScriptThread(factory) {
  const name = (factory.parent.id ?? factory.parent.left)?.name;
  const usages = name ? factory.scope.getBinding(name).referencePaths : [factory];
  const calls = usages.map((usage) => usage.parentPath).filter((path) => path.isCallExpression());
  return calls.length > 0 && calls.every((call) => call.toString().includes('.runOnJS(true)'));
}

function findCaptureFault(identifier, usages, loadImport) {
  const { name } = identifier.node;
  if (UNSERIALIZABLE_NAME.test(name)) return 'cannot be serialized';
  if (WORKLET_PROP_NAME.test(name)) return null;

  const binding = identifier.scope.getBinding(name);
  const isInSameFunction =
    binding?.scope.getFunctionParent() === identifier.scope.getFunctionParent();
  if (
    isInSameFunction &&
    binding.kind === 'var' &&
    binding.path.node.start > identifier.node.start
  ) {
    return 'is captured before its definition';
  }

  const isScheduled = (usage) => usage.key === 0 && usage.parent.callee?.name === 'scheduleOnRN';
  if (usages.every(isScheduled)) return null;

  const isCalled = usages.some((usage) => usage.key === 'callee');
  const isFaulty = resolveValues(identifier).some((value) => {
    if (!value.isImportSpecifier())
      return value.isFunction() || (isCalled && !isWorkletFactory(value));
    const source = value.parent.source.value;
    if (source.startsWith('react-native-')) return false;
    const imported = loadImport(source)[value.node.imported.name];
    return typeof imported === 'function' && !imported.__workletHash;
  });
  return isFaulty ? 'is not a worklet' : null;
}

/**
 * Returns a message for each value that a worklet in `source` captures but cannot use.
 * `loadImport` returns the module for one of the file's import specifiers.
 */
export function findWorkletFaults(source, filename, loadImport) {
  const { code } = transformSync(source, {
    filename,
    caller: NATIVE_CALLER,
    envName: 'production',
  });
  const faults = [];
  traverse(parseSync(code, { configFile: false, babelrc: false }), {
    ObjectProperty(property) {
      const { name = '' } = property.node.key;
      if (!WORKLET_PROP_NAME.test(name) || property.node.shorthand) return;
      if (resolveValues(property.get('value')).every(isWorkletFactory)) return;
      faults.push(`${name} is not a worklet`);
    },
    CallExpression(factory) {
      if (!isWorkletFactory(factory) || runsOnJavaScriptThread(factory)) return;
      for (const property of factory.get('arguments.0.properties')) {
        const identifier = property.get('value');
        const { name } = identifier.node;
        const usages = factory
          .get('callee')
          .scope.getBinding(name)
          .referencePaths.filter((usage) => usage.getFunctionParent().node !== factory.node.callee);
        const fault = findCaptureFault(identifier, usages, loadImport);
        if (fault) faults.push(`${name} ${fault}`);
      }
    },
  });
  return faults;
}
