import { z } from "zod";

import { parseAmount } from "../money/amount";
import { isStorableText } from "../text/storableText";
import { isKnownTimezone } from "../time/localDay";

/** PostgreSQL returns UUIDs in lower case, so ids are compared in that form. */
export const idSchema = z.uuid().toLowerCase();

export const amountSchema = z
    .string()
    .refine(
        (text) => parseAmount(text).amount === text,
        "Expected a positive decimal below 10^10 with 2 decimals",
    );

export const totalSchema = z.string().regex(/^\d+\.\d{2}$/);

export const currencySchema = z.string().regex(/^[A-Z]{3}$/, "Expected an ISO 4217 code");

/** Accepts any ISO 8601 UTC precision and outputs milliseconds, so that timestamps compare as strings. */
export const timestampSchema = z.iso
    .datetime()
    .refine((text) => text >= "1900", "Expected a year of 1900 or later")
    .transform((text) => new Date(text).toISOString());

export const localDateSchema = z.iso.date();

export const timeOfDaySchema = z.string().regex(/^(?:[01]\d|2[0-3]):[0-5]\d$/, "Expected HH:mm");

export const timezoneSchema = z.string().refine(isKnownTimezone, "Expected an IANA time zone");

export const sha256Schema = z.string().regex(/^[0-9a-f]{64}$/, "Expected a SHA-256 digest in hexadecimal");

export function createTextSchema(maxLength: number): z.ZodString {
    return z.string().max(maxLength).refine(isStorableText, "Expected text without NUL or lone surrogates");
}
