import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from "expo-crypto";

export function generateId(): string {
    return randomUUID();
}

export function hashText(text: string): Promise<string> {
    return digestStringAsync(CryptoDigestAlgorithm.SHA256, text);
}
