import ExportCurve from 'iconsax-react-nativejs/dist/cjs/ExportCurve';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import type { Invitation } from '../../../api/generatedApi';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { FOOTER_BUTTON } from '../../../components/Screen';
import { Sheet } from '../../../components/Sheet';
import { useAdapters } from '../../../services/contexts';
import { logWarning } from '../../../services/logWarning';
import { showToast } from '../../../services/showToast';
import { LIGHT_THEME } from '../../../theme/themes';
import { RADIUS, SIZE, SPACING } from '../../../theme/tokens';
import { defineStyles } from '../../../theme/useTheme';

const QR_CODE_SIZE = 200;
/** Scanners expect dark modules on a light ground, in both themes. */
const QR_COLORS = LIGHT_THEME.colors;

const INVITATION_TEXT = { title: 'Invitation sent', lifetime: '7 days' };
const RESET_TEXT = { title: 'Reset link sent', lifetime: '1 hour' };

interface PasswordLinkSheetProps extends PropsWithChildren<Invitation> {
  onClose(): void;
}

/** Shows an invitation or reset link as a QR code, for a user who does not read email. */
export function PasswordLinkSheet({
  user,
  setPasswordUrl,
  onClose,
  children,
}: PasswordLinkSheetProps): ReactNode {
  const styles = useStyles();
  const { sharing } = useAdapters();
  const { title, lifetime } = user.invitation === 'accepted' ? RESET_TEXT : INVITATION_TEXT;

  function shareLink(): void {
    sharing
      .shareText(`Set your Floortag password within ${lifetime}: ${setPasswordUrl}`)
      .catch((error) => {
        logWarning('Sharing a set-password link', error);
        showToast({
          kind: 'error',
          title: 'Link not shared',
          detail: 'Use the QR code or the email instead',
        });
      });
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <AppText tone="secondary">{`${user.displayName} can open the email sent to ${user.email}, or scan this code with their phone’s camera.`}</AppText>
      <View accessible role="img" aria-label="QR code of the link" style={styles.code}>
        <QRCode
          value={setPasswordUrl}
          size={QR_CODE_SIZE}
          color={QR_COLORS.text}
          backgroundColor={QR_COLORS.surface}
        />
      </View>
      <AppText
        variant="caption"
        tone="secondary"
        isCentered
      >{`Works once, within ${lifetime}. Show it only to them.`}</AppText>
      <Row gap={SPACING.small} style={styles.actions}>
        <Button
          label="Share link"
          variant="secondary"
          icon={ExportCurve}
          style={FOOTER_BUTTON}
          onPress={shareLink}
        />
        <Button label="Done" variant="neutral" style={FOOTER_BUTTON} onPress={onClose} />
      </Row>
      {children}
    </Sheet>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  code: {
    alignSelf: 'center',
    padding: SPACING.gutter,
    borderWidth: SIZE.controlBorder,
    borderRadius: RADIUS.card,
    borderColor: colors.border,
    backgroundColor: QR_COLORS.surface,
  },
  actions: { flexWrap: 'wrap' },
}));
