export function NotificationControls(): null {
    return null;
}
