import Scanner from 'iconsax-react-nativejs/dist/cjs/Scanner';
import type { ReactNode } from 'react';
import { parseScan, type Scan } from '../../domain/barcode/parseScan';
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

/** An input for typing, the camera, and keyboard scanners, which end a code with Enter. */
export function CodeInput({
  text,
  onChangeText,
  onScan,
  ...fieldProps
}: CodeInputProps): ReactNode {
  const { label, error } = fieldProps;
  const { isOpen, isDenied, openCamera, closeCamera } = useCameraModal();

  function handleEnter(enteredText: string): void {
    const scan = parseScan(enteredText);
    if (scan.reference !== enteredText) {
      onScan(scan);
    }
  }

  function handleCameraScan(scan: Scan): void {
    closeCamera();
    onScan(scan);
  }

  return (
    <FormField {...fieldProps}>
      <Row gap={SPACING.small}>
        <TextBox
          label={label}
          placeholder="Type or scan"
          value={text}
          isInvalid={Boolean(error)}
          autoCapitalize="none"
          autoCorrect={false}
          submitBehavior="submit"
          boxStyle={{ flex: 1 }}
          onChangeText={onChangeText}
          onSubmitEditing={({ nativeEvent }) => handleEnter(nativeEvent.text)}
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
