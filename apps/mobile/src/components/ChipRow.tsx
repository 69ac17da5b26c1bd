import { type ReactNode, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, View } from 'react-native';

import { radii, sizes, spacing } from '../theme/layout';
import { useIsMotionReduced } from '../theme/ReducedMotionProvider';
import { createThemedStyles } from '../theme/useTheme';
import { Icon } from './Icon';
import type { IconComponent } from './icons';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** How much of the row stays in view to the left of a selected chip that is scrolled to. */
const LEADING_SPACE = 120;

type ChipRowProps<Value> = {
  label: string;
  options: { value: Value; label: string; icon?: IconComponent }[];
  value: Value;
  onChange: (value: Value) => void;
};

/** A single choice as a row of chips that scrolls from edge to edge of the screen. */
export function ChipRow<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChipRowProps<Value>): ReactNode {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const chipOffsetsRef = useRef(new Map<Value, number>());
  const isMotionReduced = useIsMotionReduced();

  function scrollToChip(chipValue: Value, animated: boolean): void {
    const chipOffset = chipOffsetsRef.current.get(chipValue) ?? 0;
    scrollViewRef.current?.scrollTo({ x: Math.max(0, chipOffset - LEADING_SPACE), animated });
  }

  function handleChipLayout(chipValue: Value, event: LayoutChangeEvent): void {
    chipOffsetsRef.current.set(chipValue, event.nativeEvent.layout.x);
    if (chipValue === value) scrollToChip(chipValue, false);
  }

  function handleChipPress(chipValue: Value): void {
    scrollToChip(chipValue, !isMotionReduced);
    if (chipValue !== value) onChange(chipValue);
  }

  return (
    <View role="radiogroup" aria-label={label}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          const color = isSelected ? 'background' : 'text';
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-label={option.label}
              aria-checked={isSelected}
              onPress={() => handleChipPress(option.value)}
              onLayout={(event) => handleChipLayout(option.value, event)}
              style={[styles.chip, isSelected && styles.selectedChip]}
            >
              {option.icon && <Icon icon={option.icon} color={color} size={18} />}
              <Text variant="smallStrong" color={color}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.text, backgroundColor: colors.text },
}));
