import { useNavigation } from '@react-navigation/native';
import { getStringAsync as readClipboard } from 'expo-clipboard';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { BrandField } from '@/app/components/brands/BrandField';
import {
  Button,
  Card,
  SegmentedControl,
  showErrorToast,
  TextButton,
  TextField,
} from '@/app/components/ui';
import { useForm } from '@/app/hooks/ui/useForm';
import { certificateCheckSchema, serialCheckSchema } from '@/app/schemas/check';
import { IDENTIFIER_INPUT_PROPS, SerialField } from './SerialField';

const MODES = [
  { value: 'serial', label: 'Serial number' },
  { value: 'certificate', label: 'Certificate' },
] as const;

export function CheckForm({
  initialMode = 'serial',
}: {
  initialMode?: 'serial' | 'certificate';
}): ReactElement {
  const navigation = useNavigation();
  const [mode, setMode] = useState(initialMode);
  const serialForm = useForm({
    schema: serialCheckSchema,
    initialValues: { brand: '', serial: '' },
    onSubmit: (query) => navigation.navigate('CheckResult', query),
  });
  const certificateForm = useForm({
    schema: certificateCheckSchema,
    initialValues: { code: '' },
    onSubmit: (query) => navigation.navigate('Certificate', query),
  });

  function pasteCode(): void {
    readClipboard().then((text) => certificateForm.setValue('code', text), showErrorToast);
  }

  function submitCheck(): void {
    Keyboard.dismiss();
    (mode === 'serial' ? serialForm : certificateForm).submitForm();
  }

  return (
    <Card gap="md">
      <SegmentedControl placement="card" options={MODES} value={mode} onChange={setMode} />
      {mode === 'serial' ? (
        <>
          <BrandField
            isLabelHidden
            value={serialForm.values.brand}
            error={serialForm.getError('brand')}
            onChange={(brand) => serialForm.setValue('brand', brand)}
          />
          <SerialField
            isLabelHidden
            brand={serialForm.values.brand}
            {...serialForm.getInputProps('serial', 'submit')}
          />
        </>
      ) : (
        <TextField
          label="Certificate code"
          isLabelHidden
          icon="ribbon-outline"
          placeholder="Code or link"
          hint="The 10 characters beside the certificate’s QR code. You can also scan it."
          trailing={<TextButton label="Paste" onPress={pasteCode} />}
          {...IDENTIFIER_INPUT_PROPS}
          {...certificateForm.getInputProps('code', 'submit')}
        />
      )}
      <Button label="Check for free" onPress={submitCheck} />
    </Card>
  );
}
