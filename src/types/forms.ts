/** The message to show under each invalid field. */
export type FieldErrors<Values> = { [Name in keyof Values]?: string | null };

/** The props that connect an input to its form. */
export interface Field<Value> {
  value: Value;
  error?: string;
  onChange: (value: Value) => void;
}
