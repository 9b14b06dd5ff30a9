import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

import { reportHandledError } from '@/services/reportHandledError';

export function playTapHaptic(): void {
  // On Android, impactAsync needs the VIBRATE permission, which the app does not hold.
  const feedback =
    Platform.OS === 'android'
      ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Virtual_Key)
      : Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
  // The write has already succeeded, and a phone without a haptic engine must not report otherwise.
  feedback.catch((error) => reportHandledError('playTapHaptic', error));
}
