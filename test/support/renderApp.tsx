import { act, cleanup, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { REPEAT_TAP_MS } from '@/constants/time';
import { replaceDataset } from '@/services/dataset';

import { createBackupFilesMock } from './backupFile';
import { createIdSequence, openFakeContext, readDataset } from './dataContext';
import { createDataset, createEmptyDataset, NOW } from './factories';
import { App } from '../../App';

const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** A browser draws a string outside a Text component, but a phone cannot. */
function listBareStrings(node) {
  if (typeof node === 'string') return [node];
  return node && node.type !== 'Text' ? (node.children ?? []).flatMap(listBareStrings) : [];
}

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => {
  // Unmounting starts the query cache's 5-minute timers, which must not be real ones.
  cleanup();
  jest.useRealTimers();
});

function createFakeDatabase(repository) {
  return {
    open: jest.fn(async () => repository),
    salvage: jest.fn(() => readDataset({ repository })),
    replace: jest.fn((dataset) => replaceDataset({ repository }, dataset)),
    delete: jest.fn(() => replaceDataset({ repository }, createEmptyDataset())),
  };
}

export function createTestServices(repository, overrides = {}) {
  const storedValues = new Map();
  return {
    database: createFakeDatabase(repository),
    preferenceStorage: {
      getItem: async (key) => storedValues.get(key) ?? null,
      setItem: async (key, value) => void storedValues.set(key, value),
    },
    backupFiles: createBackupFilesMock(),
    DateTimePicker: jest.fn(() => null),
    textScale: 1,
    createId: createIdSequence(),
    getAccessibleTimeout: async (timeoutMs) => timeoutMs,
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
    await act(() => jest.advanceTimersByTimeAsync(0));
  }
  expect([screen.toJSON()].flat().flatMap(listBareStrings)).toEqual([]);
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
  fireEvent.press(screen.getByRole(TAB_ROLE, { name: new RegExp(`^${name}(, tab|$)`) }));
  await advanceTime();
}
