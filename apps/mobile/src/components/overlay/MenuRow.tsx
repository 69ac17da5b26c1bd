import type { ComponentProps, ReactNode } from 'react';

import { ListRow } from '../ListRow';
import { useOverlay } from './OverlayProvider';

/** A row of a sheet that closes the sheet before it acts. */
export function MenuRow({ onPress, ...props }: ComponentProps<typeof ListRow>): ReactNode {
  const { closeOverlay } = useOverlay();

  function handlePress(): void {
    closeOverlay();
    onPress();
  }

  return <ListRow {...props} onPress={handlePress} />;
}
