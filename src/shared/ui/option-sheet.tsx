import { CheckRow } from './check-row';
import type { IconComponent } from './icon';
import { Row } from './row';
import { Sheet, type SheetProps } from './sheet';

export type SheetOption = {
  label: string;
  subtitle?: string;
  icon?: IconComponent;
  /** Makes the option a radio button. Omit it for an action. */
  selected?: boolean;
  destructive?: boolean;
  disabled?: boolean;
  onPress: () => void;
};

type OptionSheetProps = SheetProps & { options: SheetOption[] };

/** A list of actions or choices. Pressing one calls `onClose`, then the option's `onPress`. */
export function OptionSheet({ options, children, ...sheet }: OptionSheetProps) {
  return (
    <Sheet {...sheet}>
      {options.map(({ label, selected, onPress, ...row }) => {
        const selectOption = () => {
          sheet.onClose();
          onPress();
        };
        return selected === undefined ? (
          <Row key={label} title={label} showChevron={false} onPress={selectOption} {...row} />
        ) : (
          <CheckRow
            key={label}
            role="radio"
            title={label}
            checked={selected}
            onPress={selectOption}
            {...row}
          />
        );
      })}
      {children}
    </Sheet>
  );
}
