const NON_ASCII = /[^\n -~]/;
const INVISIBLE_CHARACTERS = /[\u00AD\u200B-\u200F\u202A-\u202E\u2060\uFE0F\uFEFF]/g;
const IRREGULAR_SPACING = /[ \n]{2,}/g;

/** Maps styled letters and typographic punctuation to ASCII, and "₹" to "Rs". Line breaks are kept. */
export function normalizeBody(body: string): string {
    const text = NON_ASCII.test(body)
        ? body
              .normalize("NFKC")
              .replace(INVISIBLE_CHARACTERS, "")
              .replace(/[‘’]/g, "'")
              .replace(/[\u2010-\u2015]/g, "-")
              .replace(/₹/g, " Rs ")
              .replace(/\r/g, "\n")
              .replace(/[^\S\n ]/g, " ")
        : body;
    return text.replace(IRREGULAR_SPACING, (spaces) => (spaces.includes("\n") ? "\n" : " ")).trim();
}
