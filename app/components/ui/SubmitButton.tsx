import type { ReactElement } from 'react';
import type { FormSubmission } from '@/app/hooks/ui/useForm';
import { Button, type ButtonProps } from './Button';
import { FormError } from './FormError';

interface SubmitButtonProps extends Pick<ButtonProps, 'label' | 'variant' | 'isDisabled'> {
  form: FormSubmission;
  errorTitle?: string;
}

/** Submits `form`, and shows above itself why a submission failed. */
export function SubmitButton({
  form,
  errorTitle,
  ...buttonProps
}: SubmitButtonProps): ReactElement {
  return (
    <>
      <FormError title={errorTitle} message={form.submitError} />
      <Button {...buttonProps} isLoading={form.isSubmitting} onPress={form.submitForm} />
    </>
  );
}
