import type { ReactNode } from 'react';
import type { SelectionProps } from './ChipGroup';
import type { IconName } from './Icon';
import { ListItem } from './ListItem';
import { requestChoice } from './sheets';

/** A list item that shows the current choice and opens the others in a sheet. */
export function SelectItem<Value extends string>({
  icon,
  label,
  options,
  getOptionLabel,
  value,
  onChange,
}: SelectionProps<Value> & { icon: IconName; value: Value }): ReactNode {
  async function selectOption(): Promise<void> {
    const sheetOptions = options.map((option) => ({
      value: option,
      label: getOptionLabel(option),
      isSelected: option === value,
    }));
    const selectedValue = await requestChoice({ title: label }, sheetOptions);
    if (selectedValue !== undefined) onChange(selectedValue);
  }
  return (
    <ListItem
      icon={icon}
      title={label}
      subtitle={getOptionLabel(value)}
      onPress={() => void selectOption()}
    />
  );
}
