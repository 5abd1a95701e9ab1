import { type Brief, briefSchema } from "@dinkhata/domain/schemas/brief";

import type { HttpClient } from "./httpClient";

export function postBrief(client: HttpClient): Promise<Brief> {
    return client.sendRequest({ method: "POST", path: "/briefs", responseSchema: briefSchema });
}
