import { impactAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import { playTapHaptic } from '@/services/platform/haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => undefined),
  performAndroidHapticsAsync: jest.fn(async () => undefined),
}));

it("uses the platform's light tap that needs no permission", () => {
  playTapHaptic();
  const expectedCalls = { ios: [[['light']], []], android: [[], [['virtual-key']]] };
  expect([impactAsync.mock.calls, performAndroidHapticsAsync.mock.calls]).toEqual(
    expectedCalls[Platform.OS],
  );
});
