import { RowGroup } from './Card';
import { RadioRow } from './Row';
import type { Option } from './SegmentedControl';
import { Sheet, type SheetProps } from './Sheet';

interface ChoiceSheetProps<Value> extends Omit<SheetProps, 'children'> {
  options: readonly (Option<Value> & { description?: string })[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Selects one option, and closes. */
export function ChoiceSheet<Value>({
  options,
  value,
  onChange,
  ...sheet
}: ChoiceSheetProps<Value>) {
  return (
    <Sheet {...sheet}>
      <RowGroup>
        {options.map((option) => (
          <RadioRow
            key={option.label}
            title={option.label}
            subtitle={option.description}
            isSelected={option.value === value}
            onSelect={() => {
              sheet.onClose();
              onChange(option.value);
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
