import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../theme/layout';
import { useCardStyle } from './Card';
import { SelectionOutline } from './SelectionOutline';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function OptionCardGroup({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

type OptionCardProps = {
  title: string;
  description?: string;
  descriptionColor?: 'textSecondary' | 'success';
  leading: ReactNode;
  trailing: ReactNode;
  /** The text of `trailing`, for screen readers. */
  trailingLabel?: string;
  isSelected: boolean;
  onSelect: () => void;
};

export function OptionCard({
  title,
  description,
  descriptionColor = 'textSecondary',
  leading,
  trailing,
  trailingLabel,
  isSelected,
  onSelect,
}: OptionCardProps): ReactNode {
  const cardStyle = useCardStyle();
  return (
    <Touchable
      role="radio"
      aria-label={[title, description, trailingLabel].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      onPress={onSelect}
      style={[cardStyle, styles.card]}
    >
      {leading}
      <View style={styles.texts}>
        <Text variant="heading">{title}</Text>
        {description !== undefined && (
          <Text variant="small" color={descriptionColor}>
            {description}
          </Text>
        )}
      </View>
      {trailing}
      {isSelected && <SelectionOutline color="text" radius={radii.card} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md },
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  texts: { flex: 1 },
});
