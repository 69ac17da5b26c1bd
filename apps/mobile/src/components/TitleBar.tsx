import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes } from '../theme/layout';
import { maxFontScales } from '../theme/typography';
import { IconButton } from './IconButton';
import { NavArrowLeft } from './icons';
import { ScreenHeader } from './Screen';
import { Text } from './Text';

type TitleBarProps = { title: string; onBack?: () => void; action?: ReactNode };

/** A screen header with a centred title between a Back button and one icon button. */
export function TitleBar({ title, onBack, action }: TitleBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenHeader>
      <View style={styles.side}>
        {onBack && <IconButton icon={NavArrowLeft} label={t('common.back')} onPress={onBack} />}
      </View>
      <Text
        role="heading"
        variant="heading"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={maxFontScales.large}
        style={styles.title}
      >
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
