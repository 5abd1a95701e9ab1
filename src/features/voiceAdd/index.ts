export { VoiceAddButton } from "./components/VoiceAddButton";
export { VoiceAddProvider } from "./components/VoiceAddProvider";
