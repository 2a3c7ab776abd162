import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Business } from '@/app/api/schema';
import { BrandListField } from '@/app/components/business/BrandListField';
import { UploadCard } from '@/app/components/photos/UploadCard';
import {
  QueryStateScreen,
  showToast,
  StackScreen,
  SubmitButton,
  TextField,
} from '@/app/components/ui';
import { useLogoUploads } from '@/app/hooks/business/useBusinessUploads';
import { useOwnBusiness, useSaveBusinessProfile } from '@/app/hooks/business/useOwnBusiness';
import { useDiscardConfirmation } from '@/app/hooks/ui/useDiscardConfirmation';
import { useForm } from '@/app/hooks/ui/useForm';
import { businessProfileSchema } from '@/app/schemas/businesses';
import { MAX_LENGTHS } from '@/app/schemas/text';

const TITLE = 'Edit profile';

function ProfileForm({
  business: { id, description, city, website, brands, logo },
}: {
  business: Business;
}): ReactElement {
  const navigation = useNavigation();
  const saveProfile = useSaveBusinessProfile(id);
  const logoUploads = useLogoUploads(id);
  const form = useForm({
    schema: businessProfileSchema,
    initialValues: { description, city, website: website ?? '', brands },
    async onSubmit(body) {
      await saveProfile(body);
      showToast('Profile saved.');
      navigation.goBack();
    },
  });
  useDiscardConfirmation(form.hasUnsavedEdits);
  return (
    <StackScreen
      title={TITLE}
      gap="lg"
      footer={
        <SubmitButton form={form} label="Save" isDisabled={logoUploads.pendingUploads.length > 0} />
      }
    >
      <UploadCard
        kind="logo"
        images={logo ? [logo] : []}
        uploads={logoUploads}
        canAddPhoto={(photoCount) => photoCount === 0}
      />
      <TextField
        label="Description"
        placeholder="What you sell and what you’re known for"
        multiline
        characterLimit={MAX_LENGTHS.description}
        {...form.getInputProps('description')}
      />
      <TextField
        label="City"
        icon="location-outline"
        autoCapitalize="words"
        textContentType="addressCity"
        {...form.getInputProps('city', 'website')}
      />
      <TextField
        label="Website (optional)"
        icon="globe-outline"
        placeholder="example.com"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="url"
        {...form.getInputProps('website')}
      />
      <BrandListField
        brands={form.values.brands}
        error={form.getError('brands')}
        onChange={(names) => form.setValue('brands', names)}
      />
    </StackScreen>
  );
}

export function BusinessEditScreen(): ReactElement {
  const businessQuery = useOwnBusiness();
  return businessQuery.data ? (
    <ProfileForm business={businessQuery.data} />
  ) : (
    <QueryStateScreen title={TITLE} query={businessQuery} />
  );
}
