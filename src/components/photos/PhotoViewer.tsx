import ArrowLeft2 from 'iconsax-react-nativejs/dist/cjs/ArrowLeft2';
import ArrowRight2 from 'iconsax-react-nativejs/dist/cjs/ArrowRight2';
import Trash from 'iconsax-react-nativejs/dist/cjs/Trash';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import { useBottomInset } from '../../hooks/useBottomSpacing';
import { DARK_THEME } from '../../theme/themes';
import { CONTENT_COLUMN, SPACING } from '../../theme/tokens';
import { ThemeContext } from '../../theme/useTheme';
import { Button } from '../Button';
import { DarkScreen } from '../DarkScreen';
import { FullScreenModal } from '../FullScreenModal';
import { IconButton } from '../IconButton';
import { Row } from '../Layout';
import { ReportPhoto, type PhotoReference } from './ReportPhoto';

interface PhotoViewerProps {
  photos: PhotoReference[];
  initialIndex: number;
  onRemove?(index: number): void;
  onClose(): void;
}

/** Swipe and pinch to zoom. The arrow buttons serve gloves and screen readers. */
export function PhotoViewer({
  photos,
  initialIndex,
  onRemove,
  onClose,
}: PhotoViewerProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const paddingBottom = useBottomInset();
  const galleryRef = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(initialIndex);

  function showPhoto(newIndex: number): void {
    setIndex(newIndex);
    galleryRef.current?.setIndex(newIndex);
  }

  const hasSeveralPhotos = photos.length > 1;
  return (
    <FullScreenModal onClose={onClose}>
      <ThemeContext value={DARK_THEME}>
        <DarkScreen
          title={`Photo ${index + 1} of ${photos.length}`}
          background={
            <Gallery
              ref={galleryRef}
              data={photos}
              initialIndex={initialIndex}
              tapOnEdgeToItem={false}
              keyExtractor={(photo) => photo.photoId}
              renderItem={(photo) => (
                <ReportPhoto photo={photo} size="fullScreen" style={{ width, height }} />
              )}
              onIndexChange={setIndex}
            />
          }
          onClose={onClose}
        >
          <Row style={[styles.controls, { paddingBottom }]}>
            {hasSeveralPhotos && (
              <IconButton
                label="Previous photo"
                icon={ArrowLeft2}
                variant="overlay"
                isDisabled={index === 0}
                onPress={() => showPhoto(index - 1)}
              />
            )}
            {onRemove && (
              <Button
                label="Remove photo"
                icon={Trash}
                variant="destructive"
                style={styles.remove}
                onPress={() => onRemove(index)}
              />
            )}
            {hasSeveralPhotos && (
              <IconButton
                label="Next photo"
                icon={ArrowRight2}
                variant="overlay"
                isDisabled={index === photos.length - 1}
                onPress={() => showPhoto(index + 1)}
              />
            )}
          </Row>
        </DarkScreen>
      </ThemeContext>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  controls: {
    ...CONTENT_COLUMN,
    marginTop: 'auto',
    justifyContent: 'center',
    paddingHorizontal: SPACING.gutter,
  },
  remove: { flexShrink: 1, paddingHorizontal: 10 },
});
