import { screen } from 'expo-router/testing-library';

import { fixedColors } from '@/theme';
import { createTestContext, getScenario } from '@tests/support/testContext';

// The router's testing library replaces Reanimated with a mock that never updates a style.
jest.dontMock('react-native-reanimated');
const { getAnimatedStyle } = jest.requireActual('react-native-reanimated');
const { advanceTime, pressControl, renderApp } = jest.requireActual('@tests/support/renderApp');

const getView = (testId) => screen.getByTestId(testId, { includeHiddenElements: true });
const getStyle = (testId) => getAnimatedStyle(getView(testId));

async function openLevel(motion) {
  const context = await createTestContext({ motion });
  await renderApp(context);
  await pressControl('Level', 'switch');
  await advanceTime(2000);
  return context;
}

async function movePhone(context, motion) {
  getScenario(context).motion = motion;
  await advanceTime(1000);
}

test('the line is green when level and white at 5°, without a React render', async () => {
  const context = await openLevel('level');
  const renderedProps = getView('horizon-line').props;
  expect(getStyle('horizon').opacity).toBe(1);
  expect(getStyle('horizon-line').backgroundColor).toBe(fixedColors.level);

  await movePhone(context, 'tilted');
  expect(getStyle('horizon-line').backgroundColor).toBe(fixedColors.white);
  expect(parseFloat(getStyle('horizon').transform[0].rotate)).toBeCloseTo(-5, 1);
  expect(getView('horizon-line').props).toBe(renderedProps);
  expect(context.services.playedHaptics).toEqual(['selection']);
});

test('a phone lying flat gets a two-axis level under the same rule', async () => {
  const context = await openLevel('flat');
  expect(getStyle('horizon').opacity).toBe(0);
  expect(getStyle('flat-level').opacity).toBe(1);
  expect(getStyle('flat-level-cross').backgroundColor).toBe(fixedColors.level);

  await movePhone(context, 'flatTilted');
  expect(getStyle('flat-level-cross').backgroundColor).toBe(fixedColors.white);
});
