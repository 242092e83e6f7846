import { useNavigation } from '@react-navigation/native';
import ArrowRight2 from 'iconsax-react-nativejs/dist/cjs/ArrowRight2';
import type { ReactNode } from 'react';
import { Path, Rect, Svg } from 'react-native-svg';
import { AppText } from '../../../components/AppText';
import { TouchableCard } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { OVERLAY_COLORS } from '../../../theme/themes';
import { useTheme } from '../../../theme/useTheme';

const BARCODE_PATH =
  'M10 12h3v28h-3zM15 12h1v28h-1zM19 12h4v28h-4zM25 12h1v28h-1zM29 12h2v28h-2zM34 12h1v28h-1z' +
  'M37 12h4v28h-4zM43 12h2v28h-2zM48 12h1v28h-1zM51 12h3v28h-3zM56 12h2v28h-2z';

export function ScanCard(): ReactNode {
  const navigation = useNavigation();
  const { colors } = useTheme();
  return (
    <TouchableCard
      style={{ paddingVertical: 14, backgroundColor: colors.tabBar }}
      onPress={() => navigation.navigate('ScanLabel', {})}
    >
      <Row>
        <Svg width={68} height={52}>
          <Rect width={68} height={52} rx={12} fill="#FFF7EF" />
          <Path d={BARCODE_PATH} fill={colors.onAccent} />
        </Svg>
        <Column isFlexible>
          <AppText variant="bodyStrong" color={OVERLAY_COLORS.text}>
            Scan a label
          </AppText>
          <AppText variant="caption" color={OVERLAY_COLORS.secondaryText}>
            Start from a pallet, lot or order
          </AppText>
        </Column>
        <Icon icon={ArrowRight2} color={OVERLAY_COLORS.text} size={20} />
      </Row>
    </TouchableCard>
  );
}
