import { decoder as createAacDecoder } from "@audio/decode-aac";
import {
    BufferSource,
    EncodedPacketSink,
    Input,
    type InputAudioTrack,
    Logging,
    LogLevel,
    MP4,
    UnsupportedInputFormatError,
    WEBM,
} from "mediabunny";
import { OpusDecoder } from "opus-decoder";

import { MAX_RECORDING_SECONDS, RECORDING_TOLERANCE_SECONDS } from "@dinkhata/domain/limits";

import { resampleAudio, SAMPLE_RATE } from "./resampleAudio";
import { SpeechError } from "../speechError";

interface PacketDecoder {
    /** Returns no samples for a packet that cannot be decoded. */
    decodePacket: (packet: Uint8Array) => { channelData: Float32Array[]; sampleRate: number };
    freeMemory: () => void;
}

const MAX_DURATION_SECONDS = MAX_RECORDING_SECONDS + RECORDING_TOLERANCE_SECONDS;
const MAX_CHANNEL_COUNT = 2;
/** Priming and end-of-stream packets have no samples. A longer gap could remove a word from the amount. */
const MAX_SKIPPED_PACKET_COUNT = 3;
/** A track whose packets end this long before its stated duration is truncated. */
const MAX_MISSING_SECONDS = 0.3;

// Its warnings quote bytes of the file.
Logging.level = LogLevel.Silent;

async function createPacketDecoder(track: InputAudioTrack): Promise<PacketDecoder> {
    const codec = await track.getCodec();
    if ((await track.getNumberOfChannels()) > MAX_CHANNEL_COUNT) throw new SpeechError("unsupported_audio");
    if (codec === "opus") {
        // libopus downmixes and resamples by itself.
        const decoder = new OpusDecoder({ sampleRate: SAMPLE_RATE, channels: 1 });
        await decoder.ready;
        return { decodePacket: (packet) => decoder.decodeFrame(packet), freeMemory: () => decoder.free() };
    }
    if (codec !== "aac") throw new SpeechError("unsupported_audio");
    const config = (await track.getDecoderConfig()) as { description?: Uint8Array } | null;
    if (!config?.description) throw new SpeechError("corrupt_audio");
    const decoder = await createAacDecoder({ asc: config.description });
    return { decodePacket: (packet) => decoder.decode(packet), freeMemory: () => decoder.free() };
}

/** Counts decoded samples against the duration limit, because a container's stated duration can be false. */
async function decodeTrack(track: InputAudioTrack, decoder: PacketDecoder): Promise<Float32Array> {
    let samples = new Float32Array();
    let sampleCount = 0;
    let trackRate = 0;
    let skippedPacketCount = 0;
    let endSeconds = 0;
    for await (const packet of new EncodedPacketSink(track).packets()) {
        endSeconds = packet.timestamp + packet.duration;
        const { channelData, sampleRate } = decoder.decodePacket(packet.data);
        const [left, right] = channelData;
        if (!left?.length) {
            skippedPacketCount += 1;
            if (skippedPacketCount > MAX_SKIPPED_PACKET_COUNT) throw new SpeechError("corrupt_audio");
            continue;
        }
        trackRate ||= sampleRate;
        if (sampleRate !== trackRate) throw new SpeechError("corrupt_audio");
        if (sampleCount === 0) samples = new Float32Array(MAX_DURATION_SECONDS * trackRate);
        if (sampleCount + left.length > samples.length) throw new SpeechError("recording_too_long");
        const monoSamples = right ? left.map((sample, index) => (sample + (right[index] ?? 0)) / 2) : left;
        samples.set(monoSamples, sampleCount);
        sampleCount += left.length;
    }
    const statedSeconds = (await track.getDurationFromMetadata()) ?? 0;
    if (statedSeconds - endSeconds > MAX_MISSING_SECONDS) throw new SpeechError("corrupt_audio");
    if (sampleCount === 0) throw new SpeechError("empty_recording");
    return resampleAudio(samples.subarray(0, sampleCount), trackRate);
}

/** Decodes an MP4 or WebM file to mono samples at SAMPLE_RATE. Rejects with a `SpeechError`. */
export async function decodeRecording(recording: Uint8Array): Promise<Float32Array> {
    const input = new Input({ source: new BufferSource(recording), formats: [MP4, WEBM] });
    let decoder: PacketDecoder | undefined;
    try {
        const track = await input.getPrimaryAudioTrack();
        if (!track) {
            const hasOtherTracks = (await input.getTracks()).length > 0;
            throw new SpeechError(hasOtherTracks ? "unsupported_audio" : "corrupt_audio");
        }
        decoder = await createPacketDecoder(track);
        return await decodeTrack(track, decoder);
    } catch (error) {
        if (error instanceof SpeechError) throw error;
        throw new SpeechError(
            error instanceof UnsupportedInputFormatError ? "unsupported_audio" : "corrupt_audio",
        );
    } finally {
        decoder?.freeMemory();
        input.dispose();
    }
}
