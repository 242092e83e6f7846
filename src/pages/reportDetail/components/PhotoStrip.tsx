import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FieldValues } from '../../../api/generatedApi';
import { PhotoViewer } from '../../../components/photos/PhotoViewer';
import { ReportPhoto, type PhotoReference } from '../../../components/photos/ReportPhoto';
import { Touchable } from '../../../components/Touchable';
import { listPhotoIds, type LocalReport } from '../../../domain/report';
import type { OutboxRecord } from '../../../outbox/records';
import { RADIUS, SPACING } from '../../../theme/tokens';

interface PhotoStripProps {
  report: LocalReport;
  values: FieldValues;
  record: OutboxRecord | undefined;
}

export function PhotoStrip({ report, values, record }: PhotoStripProps): ReactNode {
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);

  function locatePhoto(photoId: string): PhotoReference['location'] {
    if (record?.localPhotoIds.includes(photoId)) {
      return 'phone';
    }
    return report.photos.some(({ id }) => id === photoId) ? 'server' : 'awaited';
  }

  const photos = listPhotoIds(values).map((photoId) => ({
    reportId: report.id,
    photoId,
    location: locatePhoto(photoId),
  }));
  if (photos.length === 0) {
    return null;
  }
  const minHeight = photos.length > 2 ? 112 : 160;
  return (
    <View style={styles.strip}>
      {photos.map((photo, index) => (
        <Touchable
          key={photo.photoId}
          aria-label={`View photo ${index + 1}`}
          style={index === 0 ? styles.firstTile : styles.tile}
          onPress={() => setViewedIndex(index)}
        >
          <ReportPhoto photo={photo} size="card" style={[styles.photo, { minHeight }]} />
        </Touchable>
      ))}
      {viewedIndex !== null && (
        <PhotoViewer
          photos={photos}
          initialIndex={viewedIndex}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
  firstTile: { flexGrow: 1, flexBasis: '55%' },
  tile: { flexGrow: 1, flexBasis: '34%' },
  photo: { flexGrow: 1, padding: SPACING.small, borderRadius: RADIUS.card },
});
