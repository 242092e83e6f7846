import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useCameraAccess } from '../../hooks/useCameraAccess';

interface CameraModal {
  isOpen: boolean;
  isDenied: boolean;
  openCamera(): Promise<void>;
  closeCamera(): void;
}

/** Opens a camera over the form only with permission, so that a refusal leaves the form usable. */
export function useCameraModal(): CameraModal {
  const { permission, requestAccess } = useCameraAccess();
  const [isOpen, setIsOpen] = useState(false);
  return {
    isOpen,
    isDenied: permission === 'denied',
    async openCamera() {
      Keyboard.dismiss();
      setIsOpen(await requestAccess());
    },
    closeCamera: () => setIsOpen(false),
  };
}
