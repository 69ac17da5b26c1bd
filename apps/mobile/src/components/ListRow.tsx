import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../theme/layout';
import { Icon } from './Icon';
import { NavArrowRight } from './icons';
import { IconTile, type TonedIcon } from './IconTile';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ListRowProps = TonedIcon & {
  label: string;
  value?: string;
  accessory?: 'chevron' | 'spinner';
  onPress: () => void;
};

export function ListRow({ icon, tone, label, value, accessory, onPress }: ListRowProps): ReactNode {
  return (
    <Touchable
      role="button"
      aria-label={value ? `${label}, ${value}` : label}
      aria-busy={accessory === 'spinner'}
      onPress={() => onPress()}
      style={styles.row}
    >
      <IconTile icon={icon} tone={tone} />
      <View style={styles.texts}>
        <Text variant="bodyStrong" color={tone === 'danger' ? 'danger' : 'text'}>
          {label}
        </Text>
        {value !== undefined && (
          <Text variant="small" color="textSecondary">
            {value}
          </Text>
        )}
      </View>
      {accessory === 'chevron' && <Icon icon={NavArrowRight} color="textMuted" size={20} />}
      {accessory === 'spinner' && <Spinner />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.listRow,
    paddingVertical: spacing.sm,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
