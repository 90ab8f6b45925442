import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function tickFeedback(): void {
  // Some phones have no motor.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
