import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import noop from 'lodash/noop';

/** A device without a haptic engine rejects the call, which needs no handling. */
export function triggerHaptic(strength: 'light' | 'heavy' = 'light'): void {
  impactAsync(strength === 'heavy' ? ImpactFeedbackStyle.Heavy : ImpactFeedbackStyle.Light).catch(noop);
}
