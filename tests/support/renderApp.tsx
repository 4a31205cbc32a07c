import { act, fireEvent, renderRouter, screen, within } from 'expo-router/testing-library';
import { AppState, Dimensions } from 'react-native';

import { ServicesProvider } from '@/services/ServicesProvider';
import { hideToast } from '@/store/toastStore';
import { createFakeCamera } from '@dev/fakes/fakeCamera';

import type { TestContext } from './testContext';

/** Runs timers and the promises that they start, inside `act`. */
export function advanceTime(durationMs = 0) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Gives every view that waits for its size the size of a phone's viewfinder. */
export async function applyLayout(layout = { x: 0, y: 0, width: 390, height: 520 }) {
  const views = screen.UNSAFE_root.findAll(
    (node) => typeof node.type === 'string' && node.props.onLayout,
  );
  await act(async () => {
    for (const view of views) view.props.onLayout({ nativeEvent: { layout }, persist() {} });
  });
}

/**
 * Launches the whole app at `initialUrl` on the services of `context`, with fake timers.
 * Use `context` to arrange data beforehand and to read the database afterwards.
 */
export async function renderApp(context: TestContext, initialUrl = '/') {
  hideToast();
  // The Jest preset reports a font scale of 2, which selects the large-text layouts.
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });
  AppState.currentState = 'active';
  const services = { ...context.services, camera: createFakeCamera(context.services.environment) };
  renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => <ServicesProvider value={services}>{children}</ServicesProvider>,
  });
  await advanceTime();
  await applyLayout();
}

export async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime();
  await applyLayout();
}

export function fireAccessibilityAction(element, actionName) {
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
}

/** Presses Delete in the open confirmation sheet. */
export async function confirmDeletion() {
  const sheet = screen.getByLabelText(/^Delete .*\?$/);
  fireEvent.press(within(sheet).getByRole('button', { name: 'Delete' }));
  await advanceTime();
}

export async function changeAppState(state) {
  AppState.currentState = state;
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const listeners = calls.filter(
    ([type], index) => type === 'change' && results[index].value.remove.mock.calls.length === 0,
  );
  await act(async () => listeners.forEach(([, listener]) => listener(state)));
  await advanceTime();
}
