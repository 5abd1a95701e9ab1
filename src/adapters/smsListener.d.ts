// The package has Flow types only. The event has no body, because patches/ removes it.
declare module "react-native-android-sms-listener" {
    const SmsListener: {
        addListener(listener: (event: { originatingAddress: string | null }) => void): { remove(): void };
    };
    export default SmsListener;
}
