import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

type PhotoImageProps = Omit<ImageProps, 'source' | 'style' | 'cachePolicy'> & { uri: string };

/** Fills its parent with one of the user's photos. */
export function PhotoImage({ uri, ...props }: PhotoImageProps): ReactNode {
  return (
    <Image
      source={{ uri }}
      // A copy in the disk cache would outlive a deleted plan.
      cachePolicy="memory"
      // Without this, iOS decodes the whole file before it scales it to the view.
      enforceEarlyResizing={props.allowDownscaling ?? true}
      accessibilityIgnoresInvertColors
      style={StyleSheet.absoluteFill}
      {...props}
    />
  );
}

/** Fills the gaps around a photo with a blurred copy of it. */
export function PhotoBackdrop({ uri }: { uri: string }): ReactNode {
  return <PhotoImage uri={uri} blurRadius={30} />;
}
