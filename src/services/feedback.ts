import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

export function feelSaved(): void {
	// A phone without a motor has still saved.
	notificationAsync(NotificationFeedbackType.Success).catch(() => {});
}

/** Speaks to screen readers on phones. On the web, the toast's live region does it. */
export function announce(words: string): void {
	AccessibilityInfo.announceForAccessibility(words);
}
