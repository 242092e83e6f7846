import TickCircle from 'iconsax-react-nativejs/dist/cjs/TickCircle';
import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { FieldError } from '../../../components/FormField';
import { Grid } from '../../../components/Grid';
import { Row } from '../../../components/Layout';
import { ModuleButton } from '../../../components/ModuleButton';
import type { LabelReading } from '../../../domain/barcode/labelReading';
import {
  describeLabelValues,
  listReferenceOptions,
  summarizeLabelEntries,
} from '../../../domain/barcode/labelValues';
import type { Scan } from '../../../domain/barcode/parseScan';
import { findReferenceError, type ReferenceValues } from '../../../domain/reportForm';
import { formatCount } from '../../../domain/text';
import { useBottomInset } from '../../../hooks/useBottomSpacing';
import { useActiveModules } from '../../../hooks/useCaptureOptions';
import { CONTENT_COLUMN, RADIUS, SPACING } from '../../../theme/tokens';
import { defineStyles } from '../../../theme/useTheme';
import { ReferenceOptions } from './ReferenceOptions';

interface LabelPanelProps {
  reading: LabelReading;
  /** Set after "Report another", when the module is already known. */
  moduleId: string | undefined;
  onRestart(scan: Scan): void;
  onContinue(moduleId: string, values: ReferenceValues): void;
}

export function LabelPanel({
  reading,
  moduleId,
  onRestart,
  onContinue,
}: LabelPanelProps): ReactNode {
  const styles = useStyles();
  const paddingBottom = useBottomInset();
  const modules = useActiveModules();
  const [pickedText, setPickedText] = useState<string>();

  const { scan, barcodeCount, conflictingScan } = reading;
  const labelOptions = listReferenceOptions(scan.labelValues);
  const options =
    labelOptions.length > 0 ? labelOptions : [{ ai: '', name: 'Code', text: scan.reference }];
  const reference = options.find(({ text }) => text === pickedText)?.text ?? scan.reference;
  const values = { reference, labelValues: scan.labelValues };
  const otherEntries = describeLabelValues(scan.labelValues).filter(
    (entry) => !options.some(({ ai }) => ai === entry.ai),
  );
  const knownModule = modules.find(({ id }) => id === moduleId);
  return (
    <ScrollView style={styles.panel} contentContainerStyle={[styles.content, { paddingBottom }]}>
      {conflictingScan && (
        <Banner
          message="That barcode is from another label."
          action={{ label: 'Start again', onPress: () => onRestart(conflictingScan) }}
        />
      )}
      <Row style={styles.titleRow}>
        <AppText variant="bodyStrong">Reference</AppText>
        <Badge
          label={`${formatCount(barcodeCount, 'barcode')} read`}
          tone="green"
          icon={TickCircle}
        />
      </Row>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.optionScroller}
        contentContainerStyle={styles.options}
      >
        <ReferenceOptions options={options} reference={reference} onPick={setPickedText} />
      </ScrollView>
      <FieldError message={findReferenceError(values)} />
      {otherEntries.length > 0 && (
        <AppText variant="caption" tone="secondary">
          Also saved: {summarizeLabelEntries(otherEntries)}
        </AppText>
      )}
      {knownModule ? (
        <Button
          label={`Continue to ${knownModule.name}`}
          onPress={() => onContinue(knownModule.id, values)}
        />
      ) : (
        <>
          <AppText role="heading" variant="heading">
            What happened?
          </AppText>
          {modules.length === 0 && <Banner message="No module yet, ask your administrator" />}
          <Grid gap={SPACING.small}>
            {modules.map(({ id, name, icon }) => (
              <ModuleButton
                key={id}
                name={name}
                iconKey={icon}
                isOutlined
                onPress={() => onContinue(id, values)}
              />
            ))}
          </Grid>
        </>
      )}
    </ScrollView>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  panel: {
    ...CONTENT_COLUMN,
    flexGrow: 0,
    maxHeight: '64%',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: SPACING.gap, padding: SPACING.gutter },
  titleRow: { flexWrap: 'wrap', justifyContent: 'space-between' },
  optionScroller: { marginHorizontal: -SPACING.gutter },
  options: { flexGrow: 1, paddingHorizontal: SPACING.gutter },
}));
