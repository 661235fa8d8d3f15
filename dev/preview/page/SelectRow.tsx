interface SelectRowProps<Value> {
  label: string;
  valuesByLabel: Record<string, Value>;
  /** Without it, the row starts at its first option and keeps its own selection. */
  value?: Value;
  onChange: (value: Value) => unknown;
}

export function SelectRow<Value>({ label, valuesByLabel, value, onChange }: SelectRowProps<Value>) {
  const optionLabels = Object.keys(valuesByLabel);

  return (
    <label className="row">
      {label}
      <select
        value={optionLabels.find((optionLabel) => valuesByLabel[optionLabel] === value)}
        onChange={({ target }) => onChange(valuesByLabel[target.value] as Value)}
      >
        {optionLabels.map((optionLabel) => (
          <option key={optionLabel}>{optionLabel}</option>
        ))}
      </select>
    </label>
  );
}
