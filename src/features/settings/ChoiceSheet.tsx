import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { DividedList } from '@/design/DividedList';
import type { IconGlyph } from '@/design/Icon';
import { ListRow } from '@/design/ListRow';
import { goBack } from '@/design/navigation';
import { ProBadge } from '@/design/ProBadge';
import { Sheet } from '@/design/Sheet';
import { openUpgrade, type UpgradeReason } from '@/features/upgrade/openUpgrade';

interface Choice<T> {
  value: T;
  title: string;
  subtitle?: string;
  icon?: IconGlyph;
  /** Set when the choice needs Pro and the user lacks it. */
  upgradeReason?: UpgradeReason;
}

interface ChoiceSheetProps<T> {
  title: string;
  choices: Choice<T>[];
  selectedValue: T;
  onSelect: (value: T) => void;
  /** Shown under the choices. */
  children?: ReactNode;
}

/** One setting's values. A locked value opens Upgrade, and is selected once the user has Pro. */
export function ChoiceSheet<T>({
  title,
  choices,
  selectedValue,
  onSelect,
  children,
}: ChoiceSheetProps<T>): ReactElement {
  const [requestedValue, setRequestedValue] = useState<T>();
  const unlockedValue = choices.find(
    ({ value, upgradeReason }) => value === requestedValue && !upgradeReason,
  )?.value;
  const selectUnlockedValue = useEffectEvent(onSelect);

  useEffect(() => {
    if (unlockedValue !== undefined) selectUnlockedValue(unlockedValue);
  }, [unlockedValue]);

  function selectChoice({ value, upgradeReason }: Choice<T>): void {
    if (upgradeReason) {
      setRequestedValue(value);
      openUpgrade(upgradeReason);
    } else {
      onSelect(value);
      goBack();
    }
  }

  return (
    <Sheet title={title}>
      <View role="radiogroup">
        <DividedList>
          {choices.map((choice) => (
            <ListRow
              key={String(choice.value)}
              title={choice.title}
              subtitle={choice.subtitle}
              icon={choice.icon}
              isSelected={choice.value === selectedValue}
              trailing={choice.upgradeReason && <ProBadge />}
              onPress={() => selectChoice(choice)}
            />
          ))}
        </DividedList>
      </View>
      {children}
    </Sheet>
  );
}
