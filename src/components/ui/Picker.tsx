import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import { PickerField } from './Field';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import type { ChoiceProps } from './Segments';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

interface Props<T> extends ChoiceProps<T> {
  label: string;
  error?: string | null;
  detailOf?(choice: T): string | undefined;
}

export function Picker<T extends string | null>({
  label,
  error,
  choices,
  value,
  labelOf,
  detailOf,
  onChange,
}: Props<T>): ReactNode {
  const [isOpen, setOpen] = useState(false);

  function open(): void {
    Keyboard.dismiss();
    setOpen(true);
  }

  function choose(choice: T): void {
    setOpen(false);
    onChange(choice);
  }

  return (
    <>
      <PickerField label={label} error={error} value={labelOf(value)} onPress={open} />
      {isOpen && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          {choices.map(choice => (
            <Touchable
              key={String(choice)}
              role="radio"
              aria-checked={choice === value}
              onPress={() => choose(choice)}
            >
              <ListRow
                title={labelOf(choice)}
                detail={detailOf?.(choice)}
                end={
                  <Icon
                    name={choice === value ? 'checkmark-circle' : 'ellipse-outline'}
                    size={24}
                  />
                }
              />
            </Touchable>
          ))}
        </Sheet>
      )}
    </>
  );
}
