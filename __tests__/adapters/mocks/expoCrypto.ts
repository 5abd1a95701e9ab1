// jest-expo's own mock returns empty digests and no UUIDs.
import { createHash } from "node:crypto";

export { randomUUID } from "node:crypto";
export const { CryptoDigestAlgorithm } = jest.requireActual("expo-crypto");

/** Both native modules digest the UTF-8 bytes of `text`, and default to lower-case hexadecimal. */
export async function digestStringAsync(algorithm: string, text: string, { encoding } = { encoding: "hex" }) {
    return createHash(algorithm).update(text, "utf8").digest(encoding);
}
