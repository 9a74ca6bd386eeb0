import type { ClassConstructor } from 'class-transformer';
import { type FormikValues, useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError, type FailureCode } from '../services/apiError';
import { checkPayload } from '../shared/validation/check-payload';
import { errorMessage } from '../utils/errorMessage';
import { useOnline } from './useOnline';

interface PayloadFormOptions<Payload, Values> {
  shape: ClassConstructor<Payload>;
  initialValues: Values;
  /** Gets the cleaned payload. If it rejects, the form shows why and keeps what was typed. */
  onSubmit(payload: Payload): Promise<unknown>;
  /** The field that a refusal belongs to, such as `{ nickname_taken: 'nickname' }`. */
  fieldOfError?: Partial<Record<FailureCode, keyof Values & string>>;
}

/** A Formik form that validates its values with the same payload class as the server. */
export function usePayloadForm<Payload extends object, Values extends FormikValues>({
  shape,
  initialValues,
  onSubmit,
  fieldOfError = {},
}: PayloadFormOptions<Payload, Values>) {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const [submitError, setSubmitError] = useState<string>();

  function getServerFieldErrors(error: unknown): [string, string][] {
    if (!(error instanceof ApiError)) {
      return [];
    }
    const field = fieldOfError[error.code];
    return field
      ? [[field, errorMessage(error)]]
      : Object.entries(error.details.fields ?? {}).filter(([name]) => name in initialValues);
  }

  const form = useFormik<Values>({
    initialValues,
    validate: values =>
      Object.fromEntries(
        Object.entries(checkPayload(shape, values).problems).map(([field, problem]) => [
          field,
          t(`validation.${problem.rule}`, { ...problem.values }),
        ]),
      ),
    onSubmit: async (values, { setFieldError }) => {
      setSubmitError(undefined);
      try {
        await onSubmit(checkPayload(shape, values).payload);
      } catch (error) {
        const fieldErrors = getServerFieldErrors(error);
        fieldErrors.forEach(([field, message]) => setFieldError(field, message));
        setSubmitError(fieldErrors.length === 0 ? errorMessage(error) : undefined);
      }
    },
  });

  /** The error of field `name`, or undefined before the first submission. */
  function getFieldError(name: keyof Values & string): string | undefined {
    const { touched, error } = form.getFieldMeta(name);
    return touched ? error : undefined;
  }

  return {
    ...form,
    /** The error message of the last submission, unless it belongs to a field. */
    submitError,
    getFieldError,
    submitValues: () => {
      // The keyboard's return key calls this even while the submit button is disabled.
      if (isOnline && !form.isSubmitting) {
        void form.submitForm();
      }
    },
    /** The props that bind a `TextField`. */
    getTextFieldProps: (name: keyof Values & string) => ({
      value: String(form.values[name]),
      onChangeText: (text: string) => form.setFieldValue(name, text),
      error: getFieldError(name),
    }),
  };
}
