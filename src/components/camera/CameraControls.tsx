import CameraSlash from 'iconsax-react-nativejs/dist/cjs/CameraSlash';
import Flash from 'iconsax-react-nativejs/dist/cjs/Flash';
import type { ReactNode } from 'react';
import { useAdapters } from '../../services/contexts';
import { DARK_THEME } from '../../theme/themes';
import { ThemeContext } from '../../theme/useTheme';
import { Banner } from '../Banner';
import { EmptyState } from '../EmptyState';
import { IconButton } from '../IconButton';

const CAMERA_DENIED_MESSAGE = 'Camera access off, enable it in Settings';

export function TorchButton({
  isOn,
  onChange,
}: {
  isOn: boolean;
  onChange(isOn: boolean): void;
}): ReactNode {
  return (
    <IconButton
      label={isOn ? 'Turn the torch off' : 'Turn the torch on'}
      icon={Flash}
      isIconBold={isOn}
      variant={isOn ? 'accent' : 'overlay'}
      onPress={() => onChange(!isOn)}
    />
  );
}

export function CameraDeniedBanner(): ReactNode {
  const { camera } = useAdapters();
  return (
    <Banner
      icon={CameraSlash}
      message={CAMERA_DENIED_MESSAGE}
      action={{ label: 'Open', onPress: camera.openSettings }}
    />
  );
}

/** Replaces the camera's picture when access is denied or the camera does not start. */
export function CameraUnavailable({ isDenied }: { isDenied: boolean }): ReactNode {
  const { camera } = useAdapters();
  return (
    <ThemeContext value={DARK_THEME}>
      <EmptyState
        icon={CameraSlash}
        tone="amber"
        title={isDenied ? CAMERA_DENIED_MESSAGE : 'The camera did not start'}
        message="You can carry on without it."
        action={isDenied ? { label: 'Open Settings', onPress: camera.openSettings } : undefined}
      />
    </ThemeContext>
  );
}
