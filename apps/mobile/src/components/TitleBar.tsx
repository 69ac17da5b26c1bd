import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';
import { NavArrowLeft } from './icons';
import { ScreenHeader } from './Screen';
import { Text } from './Text';
import { sizes } from '../theme/layout';

type TitleBarProps = { title: string; onBack?: () => void; action?: ReactNode };

/** A screen header with a centred title between a Back button and one icon button. */
export function TitleBar({ title, onBack, action }: TitleBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenHeader>
      <View style={styles.side}>
        {onBack && <IconButton icon={NavArrowLeft} label={t('common.back')} onPress={onBack} />}
      </View>
      <Text role="heading" variant="heading" align="center" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      <View style={styles.side}>{action}</View>
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  side: { width: sizes.touchTarget },
  title: { flex: 1 },
});
