import { type InferenceSession, Tensor } from "onnxruntime-web";

import type { DecoderStep } from "./beamSearch";
import { createOnnxSession, type FloatTensor } from "../onnxSession";

export interface MoonshineModel {
    encodeSpeech: (samples: Float32Array) => Promise<DecoderStep>;
}

const MODEL_DIRECTORY = "@moonshine-ai/moonshine-js/dist/model/tiny/quantized";
/** Later ids are reserved and have no text. */
const TEXT_TOKEN_COUNT = 32_000;
const HEAD_COUNT = 8;
const HEAD_SIZE = 36;

function getBatchRow({ data, dims: [batchSize = 1] }: FloatTensor, rowIndex: number): Float32Array {
    const rowLength = data.length / batchSize;
    return data.subarray(rowIndex * rowLength, (rowIndex + 1) * rowLength);
}

function gatherBatchRows(tensor: FloatTensor, rowIndexes: readonly number[]): FloatTensor {
    const rowLength = getBatchRow(tensor, 0).length;
    const data = new Float32Array(rowIndexes.length * rowLength);
    rowIndexes.forEach((rowIndex, index) => data.set(getBatchRow(tensor, rowIndex), index * rowLength));
    return new Tensor(data, [rowIndexes.length, ...tensor.dims.slice(1)]);
}

function createDecoderStep(decoder: InferenceSession, encoderStates: FloatTensor): DecoderStep {
    const cacheNames = decoder.inputNames.filter((name) => name.startsWith("past_key_values."));
    const emptyTensor = new Tensor(new Float32Array(), [1, HEAD_COUNT, 0, HEAD_SIZE]);
    const cache = new Map<string, FloatTensor>(cacheNames.map((name) => [name, emptyTensor]));
    let isFirstStep = true;

    return async (extensions) => {
        const parentIndexes = extensions.map(({ parentIndex }) => parentIndex);
        const tokenIds = extensions.map(({ tokenId }) => tokenId);
        // The encoder entries keep a batch size of 1, which the attention operators broadcast.
        for (const [name, tensor] of cache) {
            if (name.includes(".decoder.")) cache.set(name, gatherBatchRows(tensor, parentIndexes));
        }
        const outputs = await decoder.run({
            ...Object.fromEntries(cache),
            input_ids: new Tensor("int64", tokenIds, [tokenIds.length, 1]),
            encoder_hidden_states: encoderStates,
            use_cache_branch: new Tensor("bool", [!isFirstStep]),
        });
        // The model returns valid encoder entries only from the first step.
        for (const name of cacheNames) {
            if (isFirstStep || name.includes(".decoder.")) {
                cache.set(name, outputs[name.replace("past_key_values", "present")] as FloatTensor);
            }
        }
        isFirstStep = false;
        return tokenIds.map((_, index) =>
            getBatchRow(outputs.logits as FloatTensor, index).subarray(0, TEXT_TOKEN_COUNT),
        );
    };
}

export async function loadMoonshineModel(): Promise<MoonshineModel> {
    const encoder = await createOnnxSession(`${MODEL_DIRECTORY}/encoder_model.onnx`);
    const decoder = await createOnnxSession(`${MODEL_DIRECTORY}/decoder_model_merged.onnx`);
    return {
        async encodeSpeech(samples) {
            const outputs = await encoder.run({ input_values: new Tensor(samples, [1, samples.length]) });
            return createDecoderStep(decoder, outputs.last_hidden_state as FloatTensor);
        },
    };
}
