import fs from 'node:fs';
import path from 'node:path';

import { findWorkletFaults } from './support/findWorkletFaults';

const ROOT = path.resolve(__dirname, '..');

const readSource = (file) => fs.readFileSync(path.join(ROOT, file), 'utf8');

const animatedFiles = ['src/components', 'src/features']
  .flatMap((directory) =>
    fs
      .readdirSync(path.join(ROOT, directory), { recursive: true })
      .map((name) => path.join(directory, name)),
  )
  .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
  .filter((file) => /worklet|react-native-(reanimated|gesture-handler)/i.test(readSource(file)));

function findFaults(source, file) {
  const filename = path.join(ROOT, file);
  return findWorkletFaults(source, filename, (specifier) =>
    jest.requireActual(
      specifier.startsWith('.') ? path.resolve(path.dirname(filename), specifier) : specifier,
    ),
  );
}

test.each(animatedFiles)('the worklets of %s can run on the UI thread', (file) => {
  expect(findFaults(readSource(file), file)).toEqual([]);
});

test.each([
  ['useDerivedValue(() => props.value.get())', 'props cannot be serialized'],
  ['useDerivedValue(() => formatCount(value.get()))', 'formatCount is not a worklet'],
  ['useDerivedValue(() => onChange(value.get()))', 'onChange is not a worklet'],
  [
    'useDerivedValue(() => value.get() * scale); const scale = value.scale',
    'scale is captured before its definition',
  ],
  ['return <Slider formatWorklet={(step) => step * value} />', 'formatWorklet is not a worklet'],
  // The compiler moves a callback that captures nothing out of the worklet.
  [
    'const count = useState(0)[0]; useAnimatedReaction(() => value.get(), (points) => value.set(points.map(({ x }) => x))); return <Text>{count}</Text>',
    '_temp is not a worklet',
  ],
])('the check reports %s', (body, expectedFault) => {
  const source = `
    import { formatCount } from '@/domain/text';
    export function Sample(props) {
      const { value, onChange } = props;
      ${body};
    }`;
  expect(findFaults(source, 'src/components/Sample.tsx')).toEqual([expectedFault]);
});
