import { act, cleanup, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../../App';
import { REPEAT_TAP_MS } from '../../src/constants/time';
import { createIdSequence, openFakeContext, readDataset } from './dataContext';
import { createDataset, NOW } from './factories';

// Frames are run by hand. As timers they would move the clock, and tests assert exact times.
const frameCallbacks = new Set();

function runFrame() {
  const callbacks = [...frameCallbacks];
  frameCallbacks.clear();
  callbacks.forEach((callback) => callback(performance.now()));
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  frameCallbacks.clear();
  global.requestAnimationFrame = (callback) => {
    frameCallbacks.add(callback);
    return callback;
  };
  global.cancelAnimationFrame = (callback) => frameCallbacks.delete(callback);
});
afterEach(() => {
  // Unmounting starts the query cache's 5-minute timers, which must not be real ones.
  cleanup();
  jest.useRealTimers();
});

export function createTestServices(repository, overrides = {}) {
  const storedValues = new Map();
  return {
    openRepository: async () => repository,
    preferenceStorage: {
      getItem: async (key) => storedValues.get(key) ?? null,
      setItem: async (key, value) => void storedValues.set(key, value),
    },
    backupFiles: { shareFile: jest.fn(), pickFile: jest.fn(), deleteCachedFiles: jest.fn() },
    DateTimePicker: jest.fn(() => null),
    createId: createIdSequence(),
    playTapHaptic: jest.fn(),
    applyNativeTheme: jest.fn(),
    ...overrides,
  };
}

/** Lets pending reads, writes and renders finish, and moves the clock by `durationMs`. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  // A result can mount a component that starts another read.
  for (let round = 0; round < 3; round += 1) {
    act(runFrame);
    await act(() => jest.advanceTimersByTimeAsync(0));
  }
}

export async function renderServices(services) {
  render(<App services={services} />);
  await advanceTime();
}

export async function renderApp(dataset = createDataset(), overrides = {}) {
  const context = await openFakeContext(dataset);
  const services = createTestServices(context.repository, overrides);
  await renderServices(services);
  return { services, repository: context.repository, readStored: () => readDataset(context) };
}

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export async function pressButton(name) {
  fireEvent.press(getButton(name));
  await advanceTime();
}

/** Presses a button of a dialog or toast, which ignores taps for a moment after it appears. */
export async function pressOverlayButton(name) {
  await advanceTime(REPEAT_TAP_MS);
  await pressButton(name);
}

export async function pressTwice(name) {
  const button = getButton(name);
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime();
}

export async function pressRadio(name) {
  fireEvent.press(screen.getByRole('radio', { name }));
  await advanceTime();
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function openTab(name) {
  fireEvent.press(screen.getByLabelText(name));
  await advanceTime();
}
