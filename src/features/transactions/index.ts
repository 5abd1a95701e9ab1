export { RecentTransactions } from "./components/RecentTransactions";
export { type ActivityParams, ActivityScreen } from "./screens/ActivityScreen";
export { type TransactionDetailParams, TransactionDetailScreen } from "./screens/TransactionDetailScreen";
