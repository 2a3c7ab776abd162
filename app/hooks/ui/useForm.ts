import { useFormik, type FormikErrors } from 'formik';
import { useRef } from 'react';
import type { TextInput } from 'react-native';
import type * as z from 'zod';
import { ApiError, getErrorMessage } from '@/app/api/errors';
import type { TextFieldProps } from '@/app/components/ui/TextField';

export interface FormSubmission {
  submitForm: () => void;
  isSubmitting: boolean;
  submitError: string | undefined;
}

interface Form<Values> extends FormSubmission {
  values: Values;
  hasUnsavedEdits: boolean;
  setValue: <Name extends keyof Values & string>(name: Name, value: Values[Name]) => void;
  getError: (name: keyof Values & string) => string | undefined;
  /** `returnKey` is the field that the return key focuses, or "submit". */
  getInputProps: (
    name: keyof Values & string,
    returnKey?: (keyof Values & string) | 'submit',
  ) => Partial<TextFieldProps>;
}

interface FormOptions<Values, Output> {
  schema: z.ZodType<Output, z.ZodTypeDef, Values>;
  initialValues: NoInfer<Values>;
  onSubmit: (output: NoInfer<Output>) => unknown;
  /** By default, the submitted values stay in the form and count as saved. */
  clearsAfterSubmit?: boolean;
  /** The field beside which the API error with each code is shown. */
  errorFields?: Partial<Record<ApiError['code'], keyof NoInfer<Values> & string>>;
}

/** Formik with a zod schema. Field errors from the server appear beside their fields. */
export function useForm<Values extends Record<string, unknown>, Output>({
  schema,
  initialValues,
  onSubmit,
  clearsAfterSubmit,
  errorFields,
}: FormOptions<Values, Output>): Form<Values> {
  const inputs = useRef<Record<string, TextInput | null>>({});

  function validateValues(values: Values): Record<string, string> {
    const errors: Record<string, string> = {};
    for (const issue of schema.safeParse(values).error?.issues ?? [])
      errors[String(issue.path[0])] ??= issue.message;
    return errors;
  }

  function getServerFieldErrors(error: unknown): Record<string, string> {
    if (!(error instanceof ApiError)) return {};
    const fieldName = errorFields?.[error.code];
    return fieldName ? { [fieldName]: error.message } : (error.details.fieldErrors ?? {});
  }

  const formik = useFormik<Values>({
    initialValues,
    validate: validateValues,
    async onSubmit(values, { setErrors, setStatus, resetForm }) {
      setStatus(undefined);
      try {
        await onSubmit(schema.parse(values));
        resetForm({ values: clearsAfterSubmit ? initialValues : values });
      } catch (error) {
        const fieldErrors = getServerFieldErrors(error);
        if (Object.keys(fieldErrors).some((name) => name in values))
          setErrors(fieldErrors as FormikErrors<Values>);
        else setStatus(getErrorMessage(error));
      }
    },
  });

  function submitForm(): void {
    if (formik.isSubmitting) return;
    // Focusing scrolls the field into view, where its error would otherwise go unseen.
    const [invalidName] = Object.keys(validateValues(formik.values));
    if (invalidName) inputs.current[invalidName]?.focus();
    void formik.submitForm();
  }

  function getError(name: string): string | undefined {
    return formik.submitCount > 0 ? formik.getFieldMeta(name).error : undefined;
  }

  function getReturnKeyProps(returnKey: string): Partial<TextFieldProps> {
    if (returnKey === 'submit') return { returnKeyType: 'go', onSubmitEditing: submitForm };
    return {
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => inputs.current[returnKey]?.focus(),
    };
  }

  return {
    values: formik.values,
    hasUnsavedEdits: formik.dirty && !formik.isSubmitting,
    isSubmitting: formik.isSubmitting,
    submitError: formik.status,
    submitForm,
    getError,
    setValue: (name, value) => void formik.setFieldValue(name, value),
    getInputProps: (name, returnKey) => ({
      ref(input) {
        inputs.current[name] = input;
      },
      value: String(formik.values[name]),
      error: getError(name),
      onChangeText: (text) => void formik.setFieldValue(name, text),
      ...(returnKey && getReturnKeyProps(returnKey)),
    }),
  };
}
