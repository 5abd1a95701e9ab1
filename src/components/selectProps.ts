export interface SelectOption<Value extends string> {
    value: Value;
    label: string;
}

/** Props of a control that selects one of several values. */
export interface SelectProps<Value extends string> {
    label: string;
    options: readonly SelectOption<Value>[];
    value: Value;
    onChange: (value: Value) => void;
}
