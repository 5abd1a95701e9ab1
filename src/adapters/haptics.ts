import { notificationAsync, NotificationFeedbackType } from "expo-haptics";

const FEEDBACK_TYPES = {
    success: NotificationFeedbackType.Success,
    warning: NotificationFeedbackType.Warning,
};

export function playHaptic(kind: keyof typeof FEEDBACK_TYPES): void {
    // A phone without a vibrator must not turn a successful save into an error.
    notificationAsync(FEEDBACK_TYPES[kind]).catch(() => undefined);
}
