import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Image } from '@/app/api/schema';
import { Column, Row, Text, Thumbnail } from '@/app/components/ui';
import { IMAGE_KINDS } from '@/app/content/imageKinds';
import { spacing } from '@/app/styles';

/** Labeled thumbnails that open the zoomable viewer. It is a row of a `RowGroup`. */
export function ImageGallery({
  images,
  columnCount = 3,
}: {
  images: Image[];
  columnCount?: number;
}): ReactElement {
  return (
    <Row wrap gap="none" align="flex-start" style={styles.gallery}>
      {images.map((image) => (
        <Column
          key={image.id}
          gap="xs"
          padding="xs"
          style={{ width: `${Math.floor(100 / columnCount)}%` }}
        >
          <Thumbnail image={image} title={IMAGE_KINDS[image.kind].label} style={styles.thumbnail} />
          <Text variant="caption" color="textMuted" align="center">
            {IMAGE_KINDS[image.kind].label}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  gallery: { marginHorizontal: -spacing.xs, paddingVertical: spacing.md },
  thumbnail: { aspectRatio: 1.2 },
});
