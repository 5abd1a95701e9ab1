import type { AudioRecorder } from "../dependencies/audioRecorder";

export function createAudioRecorder(): AudioRecorder {
    return {};
}
