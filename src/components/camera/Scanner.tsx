import { LinearGradient } from 'expo-linear-gradient';
import Keyboard from 'iconsax-react-nativejs/dist/cjs/Keyboard';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getBarcodeText, parseScan, type Scan } from '../../domain/barcode/parseScan';
import { useBottomInset } from '../../hooks/useBottomSpacing';
import { useCameraAccess } from '../../hooks/useCameraAccess';
import type { CameraBarcode } from '../../services/adapters';
import { useAdapters } from '../../services/contexts';
import { playSuccessHaptic } from '../../services/haptics';
import { OVERLAY_COLORS } from '../../theme/themes';
import { CONTENT_COLUMN, RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { DarkScreen } from '../DarkScreen';
import { CameraUnavailable, TorchButton } from './CameraControls';

/** Keeps white text legible over a bright label. */
const SHADE_COLORS = [
  'rgba(20, 18, 16, 0.7)',
  'rgba(20, 18, 16, 0)',
  'rgba(20, 18, 16, 0.55)',
] as const;

interface ScannerProps {
  title: string;
  /** Replaces "Type it instead" once something has been read. */
  resultPanel?: ReactNode;
  onBarcode(barcode: CameraBarcode): void;
  onTypeInstead(): void;
  onClose(): void;
}

export function Scanner({
  title,
  resultPanel,
  onBarcode,
  onTypeInstead,
  onClose,
}: ScannerProps): ReactNode {
  const { ScannerView } = useAdapters().camera;
  const { permission, requestAccess } = useCameraAccess();
  const paddingBottom = useBottomInset();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  useEffect(() => {
    void requestAccess();
  }, [requestAccess]);

  const isScanning = permission === 'granted' && !hasCameraFailed;
  return (
    <DarkScreen
      title={title}
      trailing={isScanning && <TorchButton isOn={isTorchOn} onChange={setIsTorchOn} />}
      background={
        isScanning && (
          <>
            <ScannerView
              isTorchOn={isTorchOn}
              onBarcode={onBarcode}
              onError={() => setHasCameraFailed(true)}
            />
            <LinearGradient
              colors={SHADE_COLORS}
              locations={[0, 0.2, 1]}
              style={[StyleSheet.absoluteFill, styles.shade]}
            />
          </>
        )
      }
      onClose={onClose}
    >
      <View style={styles.viewport}>
        {isScanning && (
          <>
            <View style={[styles.frame, Boolean(resultPanel) && styles.frameAfterRead]} />
            <AppText variant="label" color={OVERLAY_COLORS.text} isCentered style={styles.hint}>
              {resultPanel
                ? 'Move over each barcode on the label'
                : 'Point at a barcode or QR code'}
            </AppText>
          </>
        )}
        {!isScanning && permission !== 'undetermined' && !resultPanel && (
          <CameraUnavailable isDenied={permission === 'denied'} />
        )}
      </View>
      {resultPanel || (
        <View style={[styles.footer, { paddingBottom }]}>
          <Button
            label="Type it instead"
            icon={Keyboard}
            variant="overlay"
            onPress={onTypeInstead}
          />
        </View>
      )}
    </DarkScreen>
  );
}

/** A scanner that reports the first code that it reads, once. */
export function SingleCodeScanner({
  onScan,
  ...props
}: Omit<ScannerProps, 'onBarcode'> & { onScan(scan: Scan): void }): ReactNode {
  const hasScannedRef = useRef(false);

  function handleBarcode(barcode: CameraBarcode): void {
    const scan = parseScan(getBarcodeText(barcode));
    if (scan.text && !hasScannedRef.current) {
      hasScannedRef.current = true;
      playSuccessHaptic();
      onScan(scan);
    }
  }

  return <Scanner {...props} onBarcode={handleBarcode} />;
}

const styles = StyleSheet.create({
  shade: { pointerEvents: 'none' },
  viewport: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.gap,
    padding: SPACING.gap,
    pointerEvents: 'box-none',
  },
  frame: {
    width: '88%',
    maxWidth: 340,
    height: 180,
    flexShrink: 1,
    borderWidth: 3,
    borderRadius: RADIUS.sheet,
    borderColor: OVERLAY_COLORS.text,
    pointerEvents: 'none',
  },
  frameAfterRead: { borderColor: OVERLAY_COLORS.success },
  hint: {
    flexShrink: 0,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: RADIUS.input,
    backgroundColor: OVERLAY_COLORS.controlOnCamera,
    pointerEvents: 'none',
  },
  footer: { ...CONTENT_COLUMN, paddingHorizontal: SPACING.gutter },
});
