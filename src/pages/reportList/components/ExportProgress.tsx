import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { useControlStyles } from '../../../components/FormField';
import { IconWell } from '../../../components/IconWell';
import { Column } from '../../../components/Layout';
import { formatNumber } from '../../../domain/numbers';
import { getDecimalSeparator } from '../../../services/deviceLocale';
import { SPACING } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import type { ExportFormat } from '../exportFormats';

const BYTES_PER_KB = 1000;
const BYTES_PER_MB = 1_000_000;

function formatFileSize(byteCount: number): string {
  if (byteCount < BYTES_PER_MB) {
    return `${Math.ceil(byteCount / BYTES_PER_KB)} KB`;
  }
  const megabytes = Number((byteCount / BYTES_PER_MB).toFixed(1));
  return `${formatNumber(megabytes, getDecimalSeparator())} MB`;
}

interface ExportProgressProps {
  format: ExportFormat;
  fileName: string;
  downloadedBytes: number;
}

/** The server streams the file without a total size, so progress is a byte count. */
export function ExportProgress({
  format,
  fileName,
  downloadedBytes,
}: ExportProgressProps): ReactNode {
  const controlStyles = useControlStyles();
  const { colors } = useTheme();
  const progressText =
    downloadedBytes > 0 ? `${formatFileSize(downloadedBytes)} downloaded` : 'Preparing the file';
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Exporting"
      aria-valuetext={progressText}
      style={[controlStyles.control, { paddingVertical: SPACING.card }]}
    >
      <IconWell icon={format.icon} tone="orange" size={44} />
      <Column isFlexible gap={2}>
        <AppText variant="label">{fileName}</AppText>
        <AppText variant="caption" tone="secondary">
          {progressText}
        </AppText>
      </Column>
      <ActivityIndicator aria-hidden color={colors.accent} />
    </View>
  );
}
