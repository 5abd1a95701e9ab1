import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from "expo-haptics";

const PLAYERS_BY_KIND = {
    success: () => notificationAsync(NotificationFeedbackType.Success),
    warning: () => notificationAsync(NotificationFeedbackType.Warning),
    impact: () => impactAsync(ImpactFeedbackStyle.Light),
};

export function playHaptic(kind: keyof typeof PLAYERS_BY_KIND): void {
    // A phone without a vibrator must not turn a successful save into an error.
    PLAYERS_BY_KIND[kind]().catch(() => undefined);
}
