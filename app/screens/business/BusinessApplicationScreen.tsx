import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Business } from '@/app/api/schema';
import {
  QueryStateScreen,
  StackScreen,
  StepIndicator,
  SubmitButton,
  TextField,
} from '@/app/components/ui';
import { APPLICATION_STEPS } from '@/app/content/businessStatus';
import { useOwnBusiness, useSaveApplication } from '@/app/hooks/business/useOwnBusiness';
import { useDiscardConfirmation } from '@/app/hooks/ui/useDiscardConfirmation';
import { useForm } from '@/app/hooks/ui/useForm';
import { applicationSchema } from '@/app/schemas/businesses';

const TITLE = 'Business application';

function ApplicationForm({ business }: { business: Business | null }): ReactElement {
  const navigation = useNavigation();
  const saveApplication = useSaveApplication(business?.id);
  const form = useForm({
    schema: applicationSchema,
    initialValues: {
      name: business?.name ?? '',
      regNumber: business?.regNumber ?? '',
      city: business?.city ?? '',
    },
    async onSubmit(body) {
      await saveApplication(body);
      navigation.navigate('BusinessDocuments');
    },
  });
  useDiscardConfirmation(form.hasUnsavedEdits);
  return (
    <StackScreen
      title={TITLE}
      gap="lg"
      headerContent={<StepIndicator steps={APPLICATION_STEPS} currentStep="Details" />}
      footer={<SubmitButton form={form} label="Save and continue" />}
    >
      <TextField
        label="Legal name"
        icon="business-outline"
        hint="Exactly as registered. It can’t be changed once verified."
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete="organization"
        {...form.getInputProps('name', 'regNumber')}
      />
      <TextField
        label="Registration number"
        icon="document-text-outline"
        hint="Only our moderators see this."
        autoCapitalize="characters"
        autoCorrect={false}
        {...form.getInputProps('regNumber', 'city')}
      />
      <TextField
        label="City"
        icon="location-outline"
        autoCapitalize="words"
        textContentType="addressCity"
        {...form.getInputProps('city', 'submit')}
      />
    </StackScreen>
  );
}

export function BusinessApplicationScreen(): ReactElement {
  const businessQuery = useOwnBusiness();
  if (businessQuery.data === undefined)
    return <QueryStateScreen title={TITLE} query={businessQuery} />;
  return <ApplicationForm business={businessQuery.data} />;
}
