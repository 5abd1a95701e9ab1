import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import type { FallbackProps } from "react-error-boundary";

import { EmptyState } from "./EmptyState";

/** The fallback of the root error boundary. It depends on no provider. */
export function ErrorScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
    return (
        <EmptyState
            icon={TriangleAlert}
            title="Something went wrong"
            message="Nothing you saved has been deleted. Try again, and restart your phone if this keeps happening."
            action={{ label: "Try again", onPress: resetErrorBoundary }}
        />
    );
}
