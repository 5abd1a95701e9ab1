import { BufferTarget, EncodedAudioPacketSource, EncodedPacket, Output, WavOutputFormat } from "mediabunny";

import { SAMPLE_RATE } from "../audio/resampleAudio";

const MAX_INT16 = 32_767;

/** Encodes mono `samples` at SAMPLE_RATE as 16-bit PCM, which whisper.cpp reads without a converter. */
export async function encodeWav(samples: Float32Array): Promise<ArrayBuffer | null> {
    const pcmSamples = Int16Array.from(samples, (sample) => Math.max(-1, Math.min(1, sample)) * MAX_INT16);
    const source = new EncodedAudioPacketSource("pcm-s16");
    const output = new Output({ format: new WavOutputFormat(), target: new BufferTarget() });
    output.addAudioTrack(source);
    await output.start();
    await source.add(
        new EncodedPacket(new Uint8Array(pcmSamples.buffer), "key", 0, samples.length / SAMPLE_RATE),
        {
            decoderConfig: { codec: "pcm-s16", numberOfChannels: 1, sampleRate: SAMPLE_RATE },
        },
    );
    await output.finalize();
    return output.target.buffer;
}
