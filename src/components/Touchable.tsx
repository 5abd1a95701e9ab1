import type { ReactElement, ReactNode, Ref } from "react";
import {
    Pressable,
    type PressableProps,
    type StyleProp,
    StyleSheet,
    type View,
    type ViewStyle,
} from "react-native";

export interface TouchableProps extends Omit<PressableProps, "style" | "children" | "aria-label"> {
    ref?: Ref<View>;
    /** The name that a screen reader announces. */
    label: string;
    style?: StyleProp<ViewStyle>;
    children?: ReactNode;
}

/** The base of every control: it has a role and a label, and shows that it is pressed or disabled. */
export function Touchable({ label, role = "button", style, ...props }: TouchableProps): ReactElement {
    return (
        <Pressable
            {...props}
            role={role}
            aria-label={label}
            style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
        />
    );
}

const styles = StyleSheet.create({
    pressed: { opacity: 0.6 },
    disabled: { opacity: 0.45 },
});
