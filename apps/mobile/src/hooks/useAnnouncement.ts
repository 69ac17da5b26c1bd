import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

export function announceMessage(message: string): void {
  // VoiceOver cuts off what it is saying unless the announcement is queued.
  if (Platform.OS === 'ios')
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  else AccessibilityInfo.announceForAccessibility(message);
}

/** Has the screen reader speak `message` when it appears and whenever it changes. */
export function useAnnouncement(message: string): void {
  useEffect(() => announceMessage(message), [message]);
}
