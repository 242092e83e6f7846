import Scanner from 'iconsax-react-nativejs/dist/cjs/Scanner';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { parseScan, type Scan } from '../../domain/barcode/parseScan';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useKeyboardScanner } from '../../hooks/useKeyboardScanner';
import { SPACING } from '../../theme/tokens';
import { CameraDeniedBanner } from '../camera/CameraControls';
import { SingleCodeScanner } from '../camera/Scanner';
import { FormField, type FormFieldProps } from '../FormField';
import { FullScreenModal } from '../FullScreenModal';
import { IconButton } from '../IconButton';
import { Row } from '../Layout';
import { TextBox } from '../TextBox';
import { useCameraModal } from './useCameraModal';

interface CodeInputProps extends FormFieldProps {
  text: string;
  onChangeText(text: string): void;
  /** Receives a camera scan, or the input when Enter finds a symbology prefix or GS1 data in it. */
  onScan(scan: Scan): void;
}

/** An input for typing, the camera, and keyboard scanners. */
export function CodeInput({
  text,
  onChangeText,
  onScan,
  ...fieldProps
}: CodeInputProps): ReactNode {
  const { label, error } = fieldProps;
  const { isOpen, isDenied, openCamera, closeCamera } = useCameraModal();
  const isNarrow = useIsNarrowScreen();
  const scannerProps = useKeyboardScanner(text, (enteredText) => {
    const scan = parseScan(enteredText);
    if (scan.reference !== enteredText) {
      onScan(scan);
    }
  });

  function handleCameraScan(scan: Scan): void {
    closeCamera();
    onScan(scan);
  }

  return (
    <FormField {...fieldProps}>
      <Row gap={SPACING.small}>
        <TextBox
          {...scannerProps}
          label={label}
          placeholder="Type or scan"
          value={text}
          isInvalid={Boolean(error)}
          autoCapitalize="none"
          autoCorrect={false}
          boxStyle={[styles.box, isNarrow && styles.narrowBox]}
          style={isNarrow && styles.narrowText}
          onChangeText={onChangeText}
        />
        <IconButton
          label={`Scan ${label}`}
          icon={Scanner}
          variant="neutral"
          isSquare
          onPress={openCamera}
        />
      </Row>
      {isDenied && <CameraDeniedBanner />}
      {isOpen && (
        <FullScreenModal onClose={closeCamera}>
          <SingleCodeScanner
            title={label}
            onScan={handleCameraScan}
            onTypeInstead={closeCamera}
            onClose={closeCamera}
          />
        </FullScreenModal>
      )}
    </FormField>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1 },
  // All 18 digits of a pallet number stay visible.
  narrowBox: { paddingHorizontal: SPACING.small },
  narrowText: { fontSize: 14 },
});
