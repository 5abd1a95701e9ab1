import type { PermissionOutcome } from "./platform";

export interface RecordedAudio {
    bytes: ArrayBuffer;
    mediaType: "audio/mp4" | "audio/webm";
}

export interface RecordingStatus {
    /** False once the system has taken the microphone, as it does for a phone call. */
    isRecording: boolean;
    durationMs: number;
    /** Input level in dBFS, from -160 (silence) to 0. */
    levelDb: number;
}

export interface ActiveRecording {
    getStatus(): RecordingStatus;
    stopAndReadAudio(): Promise<RecordedAudio>;
    /** Stops the recorder if it is still running, deletes its file and releases the microphone. */
    releaseRecorder(): Promise<void>;
}

export interface AudioRecorder {
    /** Never shows the system prompt. */
    hasPermission(): Promise<boolean>;
    requestPermission(): Promise<PermissionOutcome>;
    /** The previous recording must be released first. A rejection leaves no file. */
    startRecording(): Promise<ActiveRecording>;
    /** Deletes the files of a process that was killed while recording. No recording may be active. */
    deleteOrphanedRecordings(): Promise<void>;
}
