import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MissingPhoto } from '../../components/photo/MissingPhoto';
import { PhotoBackdrop, PhotoImage } from '../../components/photo/PhotoImage';
import { radii, spacing } from '../../theme/layout';
import { createThemedStyles } from '../../theme/useTheme';

/** The whole photo in a frame that is at most as tall as the viewfinder. */
export function PhotoPreview({ uri }: { uri: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const frameWidth = useWindowDimensions().width - 2 * spacing.gutter;
  const [failedUri, setFailedUri] = useState<string | null>(null);
  return (
    <View style={[styles.frame, { maxHeight: (frameWidth * 4) / 3 }]}>
      {failedUri === uri ? (
        <MissingPhoto hasCaption />
      ) : (
        <View accessible role="img" aria-label={t('review.photo')} style={StyleSheet.absoluteFill}>
          <PhotoBackdrop uri={uri} />
          <PhotoImage uri={uri} contentFit="contain" onError={() => setFailedUri(uri)} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    // The frame takes the free height before its siblings do.
    flexGrow: 1000,
    minHeight: 120,
    borderRadius: radii.sheet,
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
}));
