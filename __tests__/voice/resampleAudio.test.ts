import { resampleAudio, SAMPLE_RATE } from "@dinkhata/server/features/voice/audio/resampleAudio";

/** The filter's transient at each end. */
const EDGE_SAMPLE_COUNT = 100;

function createTone(frequency, sampleRate) {
    return Float32Array.from({ length: sampleRate / 10 }, (_, index) =>
        Math.sin((2 * Math.PI * frequency * index) / sampleRate),
    );
}

function getPeakAmplitude(samples) {
    return Math.max(...samples.slice(EDGE_SAMPLE_COUNT, -EDGE_SAMPLE_COUNT).map(Math.abs));
}

it.each([8000, 22_050, 32_000, 44_100, 48_000])("preserves a 1 kHz tone sampled at %i Hz", (sourceRate) => {
    const samples = resampleAudio(createTone(1000, sourceRate), sourceRate);
    const expectedSamples = createTone(1000, SAMPLE_RATE);
    expect(samples).toHaveLength(expectedSamples.length);
    expect(getPeakAmplitude(samples.map((sample, index) => sample - expectedSamples[index]))).toBeLessThan(
        0.01,
    );
});

it("removes a tone above the target's Nyquist frequency", () => {
    expect(getPeakAmplitude(resampleAudio(createTone(11_000, 48_000), 48_000))).toBeLessThan(0.01);
});
