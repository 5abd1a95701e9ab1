/** "hold" records until the touch ends. "toggle" records until the button is activated again. */
export type RecordingMode = "hold" | "toggle";

/** Why an attempt ended without a draft. */
export type VoiceNotice =
    | "permissionGranted"
    | "permissionDenied"
    | "permissionBlocked"
    | "tooShort"
    | "interrupted"
    | "recordingFailed"
    | "noSpeech"
    | "offline"
    | "timeout"
    | "unreachable"
    | "rateLimited"
    | "serverBusy";

export interface CaptureState {
    /** The microphone is not on yet in "starting". */
    phase: "starting" | "recording";
    mode: RecordingMode;
    durationMs: number;
    /** The latest input levels from 0 to 1, oldest first. */
    levels: readonly number[];
    /** The slide gesture's progress from 0 to 1. A release at 1 cancels. */
    cancelProgress: number;
}

export type ActiveVoiceState =
    | CaptureState
    | { phase: "requestingPermission" | "transcribing" }
    | { phase: "notice"; notice: VoiceNotice };

export type VoiceState = { phase: "idle" } | ActiveVoiceState;

export function isCapturing(state: VoiceState): state is CaptureState {
    return state.phase === "starting" || state.phase === "recording";
}

export function shouldCancelOnRelease(state: VoiceState): boolean {
    return isCapturing(state) && state.cancelProgress === 1;
}
