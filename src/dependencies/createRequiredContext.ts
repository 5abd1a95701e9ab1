import { type Context, createContext, useContext } from "react";

/** Returns a context and a hook that throws when no provider is above the caller. */
export function createRequiredContext<Value>(name: string): [Context<Value | null>, () => Value] {
    const context = createContext<Value | null>(null);
    function useRequiredValue(): Value {
        const value = useContext(context);
        if (value === null) throw new Error(`context=${name} has no provider`);
        return value;
    }
    return [context, useRequiredValue];
}
