import { CameraView } from 'expo-camera';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Column, FormError, Header, IconButton, Text, TitleBar } from '@/app/components/ui';
import { useBottomPadding } from '@/app/hooks/ui/useBottomPadding';
import { useServices } from '@/app/providers/ServicesProvider';
import { radius, useColors } from '@/app/styles';
import { parseScannedCode } from '@/app/utils/certificateCode';
import { Viewfinder } from './Viewfinder';

interface QrScannerProps {
  onScan: (code: string) => void;
  onEnterManually: () => void;
  onCameraError: () => void;
}

export function QrScanner({
  onScan,
  onEnterManually,
  onCameraError,
}: QrScannerProps): ReactElement {
  const colors = useColors();
  const paddingBottom = useBottomPadding();
  const { linkOrigins } = useServices().config;
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasForeignCode, setHasForeignCode] = useState(false);
  const lastData = useRef<string>(null);

  function handleBarcode({ data }: { data: string }): void {
    // The camera reports the same QR code on every frame.
    if (data === lastData.current) return;
    lastData.current = data;

    const code = parseScannedCode(data, linkOrigins);
    void notificationAsync(
      code ? NotificationFeedbackType.Success : NotificationFeedbackType.Warning,
    );
    setHasForeignCode(code === null);
    if (code) onScan(code);
  }

  return (
    <Column fill style={{ backgroundColor: colors.headerBackground }}>
      <CameraView
        style={StyleSheet.absoluteFill}
        facing="back"
        enableTorch={isTorchOn}
        barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
        onBarcodeScanned={handleBarcode}
        onMountError={onCameraError}
      />
      <Header>
        <TitleBar
          title="Scan a certificate"
          isModal
          action={
            <IconButton
              icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
              label={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
              variant={isTorchOn ? 'primary' : 'header'}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          }
        />
      </Header>
      <Column fill align="center" justify="center">
        <Viewfinder />
      </Column>
      <Column
        gap="lg"
        padding="xl"
        style={[styles.panel, { paddingBottom, backgroundColor: colors.headerBackground }]}
      >
        {hasForeignCode ? (
          <FormError
            title="That isn’t a Lugmark certificate"
            message="We didn’t open it. Ask for the 10-character code, or check the serial."
          />
        ) : (
          <Text color="headerTextMuted" align="center">
            Point the camera at the certificate’s QR code.
          </Text>
        )}
        <Button
          label="Enter the code instead"
          variant="header"
          icon="keypad-outline"
          onPress={onEnterManually}
        />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
});
