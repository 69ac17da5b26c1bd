import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { spacing } from '../theme/layout';
import { createThemedStyles } from '../theme/useTheme';
import { Card } from './Card';

/** A card with a separator between each two of its children. */
export function ListGroup({ children, ...props }: Omit<ViewProps, 'style'>): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.group} {...props}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={styles.separator} />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { paddingHorizontal: spacing.md },
  separator: { height: 1, backgroundColor: colors.border },
}));
