import Camera from 'iconsax-react-nativejs/dist/cjs/Camera';
import CameraSlash from 'iconsax-react-nativejs/dist/cjs/CameraSlash';
import Gallery from 'iconsax-react-nativejs/dist/cjs/Gallery';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { listPhotoIds, MAX_PHOTOS_PER_REPORT } from '../../domain/report';
import { joinParts } from '../../domain/text';
import { RADIUS, SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { CameraDeniedBanner } from '../camera/CameraControls';
import { CAMERA_THUMBNAIL_SIZE, PhotoCamera } from '../camera/PhotoCamera';
import { FormField, type FormFieldProps } from '../FormField';
import { IconTile } from '../IconTile';
import { PhotoViewer } from '../photos/PhotoViewer';
import { ReportPhoto, type PhotoReference } from '../photos/ReportPhoto';
import { Touchable } from '../Touchable';
import { useCameraModal } from './useCameraModal';
import { usePhotoLibrary } from './usePhotoLibrary';
import type { ReportFormController } from './useReportForm';

const THUMBNAIL_SIZE = 73;

interface PhotosInputProps extends FormFieldProps {
  fieldId: string;
  controller: ReportFormController;
  photoIds: string[];
  onChange(photoIds: string[]): void;
}

export function PhotosInput({
  fieldId,
  controller,
  photoIds,
  onChange,
  label,
  hint,
  error,
}: PhotosInputProps): ReactNode {
  const { form, reportId, remotePhotoIds, importingFieldIds, addImage } = controller;
  const { colors } = useTheme();
  const camera = useCameraModal();
  const pickImages = usePhotoLibrary(controller, fieldId);
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  const storedCount = useWatch({
    control: form.control,
    compute: ({ inputs }) => listPhotoIds(inputs).length,
  });

  const photoCount = storedCount + importingFieldIds.length;
  const remainingCount = MAX_PHOTOS_PER_REPORT - photoCount;
  const photos = photoIds.map((photoId): PhotoReference => ({
    reportId,
    photoId,
    location: remotePhotoIds?.includes(photoId) ? 'server' : 'phone',
  }));
  const importSpinner = importingFieldIds.includes(fieldId) && (
    <ActivityIndicator aria-label="Adding a photo" color={colors.accent} style={styles.spinner} />
  );

  function removePhoto(removedIndex: number): void {
    setViewedIndex(null);
    onChange(photoIds.filter((_, index) => index !== removedIndex));
  }

  return (
    <FormField
      label={label}
      hint={joinParts(hint, `${photoCount} of ${MAX_PHOTOS_PER_REPORT}`)}
      error={error}
    >
      <View style={styles.tiles}>
        {photos.map((photo, index) => (
          <Touchable
            key={photo.photoId}
            aria-label={`View photo ${index + 1}`}
            onPress={() => setViewedIndex(index)}
          >
            <ReportPhoto photo={photo} size="thumbnail" style={styles.thumbnail} />
          </Touchable>
        ))}
        {importSpinner}
        {remainingCount > 0 && (
          <>
            <IconTile
              label="Camera"
              icon={camera.isDenied ? CameraSlash : Camera}
              isInvalid={Boolean(error)}
              onPress={camera.openCamera}
            />
            <IconTile
              label="Library"
              icon={Gallery}
              isInvalid={Boolean(error)}
              onPress={() => pickImages(remainingCount)}
            />
          </>
        )}
      </View>
      {camera.isDenied && <CameraDeniedBanner />}
      {camera.isOpen && (
        <PhotoCamera
          photoCount={photoCount}
          thumbnails={
            <>
              {photos.map((photo) => (
                <ReportPhoto
                  key={photo.photoId}
                  photo={photo}
                  size="thumbnail"
                  style={styles.cameraThumbnail}
                />
              ))}
              {importSpinner}
            </>
          }
          onCapture={(image) => addImage(fieldId, image)}
          onOpenLibrary={() => pickImages(remainingCount)}
          onClose={camera.closeCamera}
        />
      )}
      {viewedIndex !== null && (
        <PhotoViewer
          photos={photos}
          initialIndex={viewedIndex}
          onRemove={removePhoto}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </FormField>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: RADIUS.input },
  cameraThumbnail: {
    width: CAMERA_THUMBNAIL_SIZE,
    height: CAMERA_THUMBNAIL_SIZE,
    borderRadius: 14,
  },
  spinner: { width: THUMBNAIL_SIZE },
});
