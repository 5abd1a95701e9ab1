import type { AudioRecorder } from "../../src/dependencies/audioRecorder";

export const browserAudioRecorder: AudioRecorder = {};
