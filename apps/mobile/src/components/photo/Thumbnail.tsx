import { type ReactNode, useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { radii } from '../../theme/layout';
import { createThemedStyles } from '../../theme/useTheme';
import { MissingPhoto } from './MissingPhoto';
import { PhotoImage } from './PhotoImage';

export function Thumbnail({ uri, style }: { uri: string; style: StyleProp<ViewStyle> }): ReactNode {
  const styles = useStyles();
  // A list recycles this component for other photos, so the failure is tied to its URI.
  const [failedUri, setFailedUri] = useState<string | null>(null);
  return (
    <View style={[styles.frame, style]}>
      {failedUri === uri ? (
        <MissingPhoto />
      ) : (
        <PhotoImage uri={uri} recyclingKey={uri} onError={() => setFailedUri(uri)} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { borderRadius: radii.card, overflow: 'hidden', backgroundColor: colors.surfaceMuted },
}));
