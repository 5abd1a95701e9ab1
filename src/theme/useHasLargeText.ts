import { useWindowDimensions } from "react-native";

/** The window width, in points of unscaled text, that two texts need to share a row. */
const MIN_SCALED_WIDTH = 290;

/** Returns true when the system text size is so large for this window that rows must stack their parts. */
export function useHasLargeText(): boolean {
    const { width, fontScale } = useWindowDimensions();
    return width / fontScale < MIN_SCALED_WIDTH;
}
