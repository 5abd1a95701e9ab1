export { SmsPermissionScreen } from "./screens/SmsPermissionScreen";
export { WelcomeScreen } from "./screens/WelcomeScreen";
