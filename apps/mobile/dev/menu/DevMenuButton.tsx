import { type ReactNode, useEffect, useState } from 'react';

import { useOverlay } from '../../src/components/overlay/OverlayProvider';
import { Text } from '../../src/components/Text';
import { Touchable } from '../../src/components/Touchable';
import { spacing } from '../../src/theme/layout';
import { createThemedStyles } from '../../src/theme/useTheme';
import { fetchGenerationSettings } from '../devServer';
import { DevMenu, type DevMenuProps } from './DevMenu';

const TAB_LENGTH = 136;
const TAB_THICKNESS = 16;
const RETRY_DELAY_MS = 2000;

/** A tab on the screen's right edge, narrower than the gutter so that it covers no control. */
export function DevMenuButton(menuProps: DevMenuProps): ReactNode {
  const styles = useStyles();
  const { showOverlay } = useOverlay();
  const planSource = usePlanSource();
  return (
    <Touchable
      role="button"
      aria-label="Dev menu"
      onPress={() => showOverlay(<DevMenu {...menuProps} />)}
      style={styles.tab}
    >
      <Text
        variant="caption"
        color="background"
        align="center"
        allowFontScaling={false}
        style={styles.label}
      >
        Dev · {planSource}
      </Text>
    </Touchable>
  );
}

/** Asks until the dev server answers: it may still be compiling when the app starts. */
function usePlanSource(): string {
  const [planSource, setPlanSource] = useState('no server');
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function queryServer(): void {
      fetchGenerationSettings().then(
        ({ isCanned }) => setPlanSource(isCanned ? 'canned plans' : 'real model'),
        () => (timer = setTimeout(queryServer, RETRY_DELAY_MS)),
      );
    }
    queryServer();
    return () => clearTimeout(timer);
  }, []);
  return planSource;
}

const useStyles = createThemedStyles((colors) => ({
  tab: {
    position: 'absolute',
    right: 0,
    top: '22%',
    width: TAB_THICKNESS,
    height: TAB_LENGTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: spacing.sm,
    borderBottomLeftRadius: spacing.sm,
    backgroundColor: colors.textMuted,
  },
  label: { width: TAB_LENGTH, transform: [{ rotate: '-90deg' }] },
}));
