export { ChatScreen } from "./screens/ChatScreen";
export { MemoriesScreen } from "./screens/MemoriesScreen";
