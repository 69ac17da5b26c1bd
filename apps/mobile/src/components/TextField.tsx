import { type ReactNode, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { radii, sizes, spacing } from '../theme/layout';
import { maxFontScales, typography } from '../theme/typography';
import { createThemedStyles, useColors } from '../theme/useTheme';
import { Text } from './Text';

type InputProps = Omit<TextInputProps, 'onFocus' | 'onBlur'> & { label: string };

/** A text input whose label only screen readers get. */
export function Input({ label, style, ...props }: InputProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <TextInput
      aria-label={label}
      maxFontSizeMultiplier={maxFontScales.default}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accent}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={[
        styles.input,
        props.multiline && styles.multiline,
        isFocused && styles.focused,
        style,
      ]}
      {...props}
    />
  );
}

/** A text input with its label above it and its error below. */
export function TextField({ error, ...props }: InputProps & { error?: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="smallStrong" color="textSecondary">
        {props.label}
      </Text>
      <Input {...props} style={error !== undefined && styles.invalid} />
      {error !== undefined && <FieldError message={error} />}
    </View>
  );
}

function FieldError({ message }: { message: string }): ReactNode {
  useAnnouncement(message);
  return (
    <Text role="alert" variant="small" color="danger">
      {message}
    </Text>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: spacing.xs },
  input: {
    // A line height would push the text of a single-line input off centre on iOS.
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.banner,
    borderWidth: 1.5,
    borderColor: colors.controlBorder,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.text,
    backgroundColor: colors.surface,
  },
  multiline: { minHeight: 80, maxHeight: 160, textAlignVertical: 'top' },
  focused: { borderColor: colors.text },
  invalid: { borderColor: colors.danger },
}));
