import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { Image } from '@/app/api/schema';
import { useOverlay } from '@/app/providers/OverlayProvider';
import { radius, useColors } from '@/app/styles';
import { ImageViewer } from './ImageViewer';
import { RemoteImage } from './RemoteImage';
import { Touchable } from './Touchable';

interface ThumbnailProps {
  image: Image;
  title: string;
  style: StyleProp<ViewStyle>;
}

/** Opens the full-size image when tapped. */
export function Thumbnail({ image, title, style }: ThumbnailProps): ReactElement {
  const colors = useColors();
  const showOverlay = useOverlay();
  return (
    <Touchable
      aria-label={`View photo: ${title}`}
      onPress={() =>
        showOverlay((closeOverlay) => (
          <ImageViewer image={image} title={title} onDismiss={closeOverlay} />
        ))
      }
      style={[styles.thumbnail, { backgroundColor: colors.border }, style]}
    >
      <RemoteImage image={image} style={StyleSheet.absoluteFill} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ thumbnail: { borderRadius: radius.field, overflow: 'hidden' } });
