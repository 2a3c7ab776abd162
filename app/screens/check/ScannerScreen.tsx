import { useState, type ReactElement } from 'react';
import { QrScanner } from '@/app/components/check/QrScanner';
import { Button, StackScreen, StateMessage, type StateMessageProps } from '@/app/components/ui';
import { useCameraAccess } from '@/app/hooks/check/useCameraAccess';
import { useReturnToCheck } from '@/app/hooks/check/useReturnToCheck';
import type { ScreenProps } from '@/app/navigation/routes';
import { useServices } from '@/app/providers/ServicesProvider';

export function ScannerScreen({ navigation }: ScreenProps<'Scanner'>): ReactElement {
  const { openSettings } = useServices();
  const hasCameraAccess = useCameraAccess();
  const returnToCheck = useReturnToCheck();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);

  function enterCodeManually(): void {
    returnToCheck('certificate');
  }

  function describeCameraState(): Omit<StateMessageProps, 'icon'> {
    if (hasCameraFailed)
      return {
        title: 'The camera didn’t start',
        message: 'Another app may be using it. You can type the code instead.',
      };
    if (hasCameraAccess === undefined)
      return {
        title: 'Allow the camera',
        message: 'Lugmark uses it here only to read the certificate’s QR code.',
      };
    return {
      title: 'Camera access is off',
      message:
        'Allow it in Settings to scan a certificate, or type the code printed beside the QR code.',
      action: { label: 'Open Settings', onPress: openSettings },
    };
  }

  if (hasCameraAccess && !hasCameraFailed) {
    return (
      <QrScanner
        onScan={(code) => navigation.replace('Certificate', { code })}
        onEnterManually={enterCodeManually}
        onCameraError={() => setHasCameraFailed(true)}
      />
    );
  }
  return (
    <StackScreen
      title="Scan a certificate"
      isModal
      footer={
        <Button label="Enter the code instead" variant="outline" onPress={enterCodeManually} />
      }
    >
      <StateMessage icon="camera-outline" {...describeCameraState()} />
    </StackScreen>
  );
}
