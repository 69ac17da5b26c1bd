import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomInset } from '../../hooks/useBottomInset';
import { radii, spacing } from '../../theme/layout';
import { useCardStyle } from '../Card';
import { Entering } from '../Entering';
import { Text } from '../Text';
import { OverlayFrame } from './OverlayFrame';

type DialogProps = {
  title: string;
  illustration?: ReactNode;
  onDismiss: () => void;
  children: ReactNode;
};

export function Dialog({ title, illustration, onDismiss, children }: DialogProps): ReactNode {
  const cardStyle = useCardStyle();
  const margins = {
    marginTop: useSafeAreaInsets().top + spacing.sm,
    marginBottom: useBottomInset(),
  };
  return (
    <OverlayFrame title={title} onDismiss={onDismiss}>
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <Entering style={[cardStyle, styles.dialog, margins]}>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {illustration !== undefined && <View style={styles.illustration}>{illustration}</View>}
            <Text role="heading" variant="title" align="center">
              {title}
            </Text>
            {children}
          </ScrollView>
        </Entering>
      </KeyboardAvoidingView>
    </OverlayFrame>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 332,
    borderRadius: radii.sheet,
    overflow: 'hidden',
  },
  content: { gap: spacing.md, padding: spacing.xl },
  illustration: { alignItems: 'center' },
});
