export type PickerProps<Value> = { value: Value; onChange: (value: Value) => void };
