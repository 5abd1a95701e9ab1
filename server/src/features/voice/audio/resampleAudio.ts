/** The input rate of the speech models, in hertz. */
export const SAMPLE_RATE = 16_000;

const ZERO_CROSSING_COUNT = 16;
/** Fractional positions are rounded down to this many phases, so that filter kernels are computed once. */
const PHASE_COUNT = 160;

/** A Hann-windowed sinc low-pass kernel. `cutoff` is a fraction of the source's Nyquist frequency. */
function createKernel(radius: number, cutoff: number, fraction: number): Float32Array {
    return Float32Array.from({ length: 2 * radius }, (_, tapIndex) => {
        const angle = Math.PI * (tapIndex - radius + 1 - fraction);
        const sinc = angle === 0 ? cutoff : Math.sin(cutoff * angle) / angle;
        return (sinc * (1 + Math.cos(angle / radius))) / 2;
    });
}

/** Converts `samples` from `sourceRate` to SAMPLE_RATE. */
export function resampleAudio(samples: Float32Array, sourceRate: number): Float32Array {
    if (sourceRate === SAMPLE_RATE) return samples;
    const stride = sourceRate / SAMPLE_RATE;
    const cutoff = Math.min(1, 1 / stride);
    const radius = Math.ceil(ZERO_CROSSING_COUNT / cutoff);
    const paddedSamples = new Float32Array(samples.length + 2 * radius);
    paddedSamples.set(samples, radius - 1);

    const kernels: Float32Array[] = [];
    const output = new Float32Array(Math.floor(samples.length / stride));
    for (let index = 0; index < output.length; index += 1) {
        const start = Math.floor(index * stride);
        const phase = Math.floor((index * stride - start) * PHASE_COUNT);
        const kernel = (kernels[phase] ??= createKernel(radius, cutoff, phase / PHASE_COUNT));
        let sum = 0;
        for (let tapIndex = 0; tapIndex < kernel.length; tapIndex += 1) {
            sum += (kernel[tapIndex] ?? 0) * (paddedSamples[start + tapIndex] ?? 0);
        }
        output[index] = sum;
    }
    return output;
}
