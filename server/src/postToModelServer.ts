/** An OpenAI-compatible endpoint that the operator hosts. */
export interface ModelEndpoint {
    url: string;
    model: string;
    apiKey?: string;
}

/** Resolves to the parsed JSON of a 2xx response. The Content-Type header comes from `body`. */
export async function postToModelServer(
    { url, apiKey }: ModelEndpoint,
    body: Blob | FormData,
    signal: AbortSignal,
): Promise<unknown> {
    const response = await fetch(url, {
        method: "POST",
        headers: apiKey ? { Authorization: `Bearer ${apiKey}` } : {},
        body,
        // A redirect could send a user's data to an address that the operator did not configure.
        redirect: "error",
        signal,
    });
    if (response.ok) return response.json();
    await response.body?.cancel();
    // The logger keeps an error's `code` and omits its message.
    throw Object.assign(new Error(`The model server returned status=${response.status}`), {
        code: `HTTP_${response.status}`,
    });
}
