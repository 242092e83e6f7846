import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import type { ScannerViewProps } from '../../../src/services/adapters';

const SAMPLE_LABELS = [
  ['(02) 03761204005181 (37) 48 (10) L2611A', '(00) 340123450000000017'],
  ['(00) 337612040000482150'],
  ['SO-88213'],
];

function DrawnBarcode({ text }: { text: string }): ReactNode {
  const barWidths = [...text.padEnd(70, text)].map(
    (character) => (character.charCodeAt(0) % 3) + 1,
  );
  return (
    <View style={styles.barcode}>
      <View style={styles.bars}>
        {barWidths.map((flex, index) => (
          <View
            key={index}
            style={{ flex, backgroundColor: index % 2 === 0 ? '#111' : undefined }}
          />
        ))}
      </View>
      <Text style={styles.text}>{text}</Text>
    </View>
  );
}

/**
 * Shows a sample label. A click reads it, and each further click reads the next sample. Tests
 * dispatch a `preview:scan` event instead, with an optional barcode text as its detail.
 */
export function SampleScannerView({ onBarcode }: ScannerViewProps): ReactNode {
  const [readCount, setReadCount] = useState(0);
  const getLabel = (index: number): string[] => SAMPLE_LABELS[index % SAMPLE_LABELS.length] ?? [];

  function readLabel(barcodes = getLabel(readCount)): void {
    setReadCount(readCount + 1);
    barcodes.forEach((data) => onBarcode({ type: 'code128', data }));
  }

  const handleScanEvent = useEffectEvent((event: Event) => {
    readLabel(event instanceof CustomEvent && event.detail ? [event.detail] : undefined);
  });
  useEffect(() => {
    const forwardEvent = (event: Event): void => handleScanEvent(event);
    window.addEventListener('preview:scan', forwardEvent);
    return () => window.removeEventListener('preview:scan', forwardEvent);
  }, []);

  return (
    <View style={[styles.scene, readCount > 0 && styles.sceneAfterRead]}>
      <Pressable
        role="button"
        aria-label="Read the sample label"
        style={styles.label}
        onPress={() => readLabel()}
      >
        {getLabel(Math.max(readCount - 1, 0)).map((text) => (
          <DrawnBarcode key={text} text={text} />
        ))}
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: 48,
    backgroundColor: '#4A3722',
  },
  sceneAfterRead: { justifyContent: 'flex-start', paddingTop: 158 },
  label: {
    width: 270,
    height: 140,
    gap: 2,
    paddingHorizontal: 20,
    paddingVertical: 10,
    backgroundColor: '#F7F4EC',
    transform: [{ rotate: '-2deg' }],
  },
  barcode: { flex: 1, alignItems: 'center' },
  bars: { flex: 1, alignSelf: 'stretch', flexDirection: 'row' },
  text: { fontSize: 10, color: '#111' },
});
