/** Returns "1 transaction" or "1,250 transactions". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
    return `${String(count).replace(/\B(?=(?:\d{3})+$)/g, ",")} ${count === 1 ? singular : plural}`;
}
