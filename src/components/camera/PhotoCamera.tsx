import Gallery from 'iconsax-react-nativejs/dist/cjs/Gallery';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { MAX_PHOTOS_PER_REPORT } from '../../domain/report';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useBottomInset } from '../../hooks/useBottomSpacing';
import type { PhotoViewHandle, SourceImage } from '../../services/adapters';
import { useAdapters } from '../../services/contexts';
import { logWarning } from '../../services/logWarning';
import { showToast } from '../../services/showToast';
import { OVERLAY_COLORS } from '../../theme/themes';
import { CONTENT_COLUMN, RADIUS, SPACING } from '../../theme/tokens';
import { Button } from '../Button';
import { DarkScreen } from '../DarkScreen';
import { FullScreenModal } from '../FullScreenModal';
import { IconButton } from '../IconButton';
import { Row } from '../Layout';
import { Touchable } from '../Touchable';
import { CameraUnavailable, TorchButton } from './CameraControls';

export const CAMERA_THUMBNAIL_SIZE = 60;

interface PhotoCameraProps {
  /** Counts the photos of every field of the report. */
  photoCount: number;
  thumbnails: ReactNode;
  onCapture(image: SourceImage): void;
  onOpenLibrary(): void;
  onClose(): void;
}

/** Stays open for several shots in a row. */
export function PhotoCamera({
  photoCount,
  thumbnails,
  onCapture,
  onOpenLibrary,
  onClose,
}: PhotoCameraProps): ReactNode {
  const { PhotoView } = useAdapters().camera;
  const paddingBottom = useBottomInset();
  const cameraRef = useRef<PhotoViewHandle>(null);
  const [cameraStatus, setCameraStatus] = useState<'starting' | 'ready' | 'failed'>('starting');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [takePicture, isCapturing] = useAsyncAction(async () => {
    await cameraRef.current?.takePicture().then(onCapture, (error) => {
      logWarning('Taking a picture', error);
      showToast({ kind: 'error', title: 'The photo was not taken', detail: 'Try again.' });
    });
  });

  const isFull = photoCount >= MAX_PHOTOS_PER_REPORT;
  return (
    <FullScreenModal onClose={onClose}>
      <DarkScreen
        title={`${photoCount} of ${MAX_PHOTOS_PER_REPORT} photos`}
        trailing={<TorchButton isOn={isTorchOn} onChange={setIsTorchOn} />}
        onClose={onClose}
      >
        <View style={styles.viewport}>
          {cameraStatus === 'failed' ? (
            <CameraUnavailable isDenied={false} />
          ) : (
            <PhotoView
              ref={cameraRef}
              isTorchOn={isTorchOn}
              onReady={() => setCameraStatus('ready')}
              onError={() => setCameraStatus('failed')}
            />
          )}
        </View>
        <View style={[CONTENT_COLUMN, { paddingBottom }]}>
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.strip}
          >
            {thumbnails}
          </ScrollView>
          <Row style={styles.controls}>
            <Row isFlexible>
              <IconButton
                label="Choose from the library"
                icon={Gallery}
                variant="overlay"
                isDisabled={isFull || isCapturing}
                onPress={onOpenLibrary}
              />
            </Row>
            <Touchable
              aria-label="Take a photo"
              disabled={cameraStatus !== 'ready' || isFull || isCapturing}
              style={styles.shutterRing}
              onPress={takePicture}
            >
              <View style={styles.shutter} />
            </Touchable>
            <Row isFlexible style={styles.done}>
              <Button
                label="Done"
                isDisabled={isCapturing}
                style={styles.doneButton}
                onPress={onClose}
              />
            </Row>
          </Row>
        </View>
      </DarkScreen>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  strip: {
    height: CAMERA_THUMBNAIL_SIZE + 32,
    alignItems: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.gutter,
  },
  controls: { paddingHorizontal: SPACING.gutter },
  shutterRing: {
    padding: 4,
    borderWidth: 4,
    borderRadius: RADIUS.pill,
    borderColor: OVERLAY_COLORS.text,
  },
  shutter: {
    width: 70,
    height: 70,
    borderRadius: RADIUS.pill,
    backgroundColor: OVERLAY_COLORS.text,
  },
  done: { justifyContent: 'flex-end' },
  doneButton: { minWidth: 84 },
});
