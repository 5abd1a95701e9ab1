export function SmsControls(): null {
    return null;
}
