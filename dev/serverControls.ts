import { z } from "zod";

/** The dev server accepts a PUT of ServerControls at this path. */
export const SERVER_CONTROLS_PATH = "/dev/controls";

export const serverControlsSchema = z.object({
    clockOffsetMs: z.number().default(0),
    /** Delays each request past the app's timeout, then processes it. */
    isSlow: z.boolean().default(false),
    isUnreachable: z.boolean().default(false),
    isRateLimited: z.boolean().default(false),
});
export type ServerControls = z.infer<typeof serverControlsSchema>;
