import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { Scanner } from '../../components/camera/Scanner';
import { addBarcode, startReading, type LabelReading } from '../../domain/barcode/labelReading';
import type { Scan } from '../../domain/barcode/parseScan';
import type { StackScreenProps } from '../../routes/paramLists';
import { playSuccessHaptic } from '../../services/haptics';
import { LabelPanel } from './components/LabelPanel';
import { ManualEntrySheet } from './components/ManualEntrySheet';

/** Reads and merges a label's barcodes until the operator picks a module. */
export function ScanLabelScreen({ navigation, route }: StackScreenProps<'ScanLabel'>): ReactNode {
  const { moduleId } = route.params;
  const isFocused = useIsFocused();
  const [reading, setReading] = useState<LabelReading | null>(null);
  const [isTyping, setIsTyping] = useState(false);

  const scannedText = reading?.scan.text;
  useEffect(() => {
    if (scannedText) {
      playSuccessHaptic();
    }
  }, [scannedText]);

  function restartReading(scan: Scan): void {
    setIsTyping(false);
    setReading(startReading(scan));
  }

  // A screen pushed over this one must not leave the camera running.
  if (!isFocused) {
    return null;
  }
  return (
    <>
      <Scanner
        title="Scan a label"
        resultPanel={
          reading && (
            <LabelPanel
              reading={reading}
              moduleId={moduleId}
              onRestart={restartReading}
              onContinue={(pickedModuleId, scan) =>
                navigation.replace('NewReport', { moduleId: pickedModuleId, scan })
              }
            />
          )
        }
        onBarcode={(barcode) => setReading((current) => addBarcode(current, barcode))}
        onTypeInstead={() =>
          moduleId ? navigation.replace('NewReport', { moduleId }) : setIsTyping(true)
        }
        onClose={navigation.goBack}
      />
      {isTyping && <ManualEntrySheet onEnter={restartReading} onClose={() => setIsTyping(false)} />}
    </>
  );
}
