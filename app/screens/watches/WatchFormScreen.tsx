import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import type { Watch } from '@/app/api/schema';
import { BrandField } from '@/app/components/brands/BrandField';
import { SerialField } from '@/app/components/check/SerialField';
import {
  QueryStateScreen,
  StackScreen,
  StepIndicator,
  SubmitButton,
  TextField,
} from '@/app/components/ui';
import { REGISTRATION_STEPS } from '@/app/content/watchStatus';
import { useDiscardConfirmation } from '@/app/hooks/ui/useDiscardConfirmation';
import { useForm } from '@/app/hooks/ui/useForm';
import { useWatch } from '@/app/hooks/watches/useWatches';
import { useSaveWatch } from '@/app/hooks/watches/useWatchMutations';
import type { ScreenProps } from '@/app/navigation/routes';
import { watchFormSchema } from '@/app/schemas/watches';

function WatchForm({ watch }: { watch?: Watch }): ReactElement {
  const navigation = useNavigation();
  // After the first save, coming back to this step edits the same draft.
  const [watchId, setWatchId] = useState(watch?.id);
  const saveWatch = useSaveWatch(watchId);
  const form = useForm({
    schema: watchFormSchema,
    initialValues: {
      brand: watch?.brand ?? '',
      model: watch?.model ?? '',
      serial: watch?.serial ?? '',
      referenceNo: watch?.referenceNo ?? '',
      year: watch?.year?.toString() ?? '',
    },
    errorFields: { duplicate_watch: 'serial' },
    async onSubmit(body) {
      const { id } = await saveWatch(body);
      setWatchId(id);
      navigation.navigate('WatchProofs', { id });
    },
  });
  useDiscardConfirmation(form.hasUnsavedEdits);
  return (
    <StackScreen
      title={watch ? 'Edit watch' : 'Add a watch'}
      gap="lg"
      headerContent={<StepIndicator steps={REGISTRATION_STEPS} currentStep="Details" />}
      footer={<SubmitButton form={form} label="Save and continue" />}
    >
      <BrandField
        value={form.values.brand}
        error={form.getError('brand')}
        onChange={(brand) => form.setValue('brand', brand)}
      />
      <TextField
        label="Model"
        icon="pricetag-outline"
        placeholder="As on the dial or papers"
        autoCapitalize="words"
        autoCorrect={false}
        {...form.getInputProps('model', 'serial')}
      />
      <SerialField
        brand={form.values.brand}
        hint="Other people only ever see it masked."
        {...form.getInputProps('serial', 'referenceNo')}
      />
      <TextField
        label="Reference number (optional)"
        icon="document-text-outline"
        autoCapitalize="characters"
        autoCorrect={false}
        {...form.getInputProps('referenceNo', 'year')}
      />
      <TextField
        label="Year (optional)"
        icon="calendar-outline"
        inputMode="numeric"
        {...form.getInputProps('year', 'submit')}
      />
    </StackScreen>
  );
}

function ExistingWatchForm({ id }: { id: string }): ReactElement {
  const watchQuery = useWatch(id);
  return watchQuery.data ? (
    <WatchForm watch={watchQuery.data} />
  ) : (
    <QueryStateScreen title="Edit watch" query={watchQuery} />
  );
}

export function WatchFormScreen({ route: { params } }: ScreenProps<'WatchForm'>): ReactElement {
  return params ? <ExistingWatchForm id={params.id} /> : <WatchForm />;
}
