export { SmsTrackingProvider } from "./components/SmsTrackingProvider";
export { SmsTransactionActions } from "./components/SmsTransactionActions";
export { TrackingNotice } from "./components/TrackingNotice";
export { TrackingSettings } from "./components/TrackingSettings";
export { useScanInbox } from "./hooks/useSmsScanner";
export { SenderListScreen } from "./screens/SenderListScreen";
export { TrackingSetupScreen } from "./screens/TrackingSetupScreen";
export { getInstitutionName } from "./services/senders/resolveSender";
