export interface Option<Value> {
  value: Value;
  label: string;
}

export interface ChoiceProps<Value, Choice = Option<Value>> {
  /** Names the whole choice. */
  label: string;
  options: readonly Choice[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}
