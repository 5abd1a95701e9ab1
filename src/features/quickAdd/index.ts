export { QuickAddBar } from "./components/QuickAddBar";
export { type QuickAddParams, QuickAddScreen } from "./screens/QuickAddScreen";
