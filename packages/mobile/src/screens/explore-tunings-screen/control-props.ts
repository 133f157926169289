export interface ControlProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
}
