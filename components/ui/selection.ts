export interface Option<Value> {
  value: Value;
  label: string;
}

/** The props of every control that selects one of several options. */
export interface SelectionProps<Value, Details = unknown> {
  options: readonly (Option<Value> & Details)[];
  value: Value;
  onChange: (value: Value) => void;
}
