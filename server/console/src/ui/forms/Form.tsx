import type {ReactNode} from 'react';
import type {FieldPath, FieldValues, RegisterOptions, UseFormReturn} from 'react-hook-form';
import {ApiError, getErrorMessage} from '@/api';
import {Banner} from '../feedback/Banner';
import {Stack} from '../layout/Stack';

/** Returns the props that connect a field component to `form`, including its error message. */
export function bindField<Values extends FieldValues, Name extends FieldPath<Values>>(
  form: UseFormReturn<Values>,
  name: Name,
  rules?: RegisterOptions<Values, Name>,
) {
  return {
    ...form.register(name, rules),
    error: form.getFieldState(name, form.formState).error?.message,
  };
}

/** Shows each field error beside the control of that name, and any other error above the form. */
function showSubmitError<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  formElement: HTMLFormElement,
  error: unknown,
): void {
  const fieldErrors = error instanceof ApiError ? error.errors : [];
  const visibleErrors = fieldErrors.filter(({field}) => formElement.elements.namedItem(field));
  visibleErrors.forEach(({field, message}, index) =>
    form.setError(field as FieldPath<Values>, {message}, {shouldFocus: index === 0}),
  );
  if (fieldErrors.length === 0 || visibleErrors.length < fieldErrors.length) {
    form.setError('root', {message: getErrorMessage(error)});
  }
}

function scrollIntoView(element: HTMLElement | null): void {
  element?.scrollIntoView({block: 'center'});
}

export interface FormProps<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  /** A rejection is shown in the form, which keeps its values. */
  onSubmit: (values: Values) => Promise<unknown>;
  id?: string;
  children: ReactNode;
}

export function Form<Values extends FieldValues>({
  form,
  onSubmit,
  id,
  children,
}: FormProps<Values>) {
  const formError = form.formState.errors.root?.message;

  async function submitValues(values: Values, formElement: HTMLFormElement) {
    try {
      await onSubmit(values);
    } catch (error) {
      showSubmitError(form, formElement, error);
    }
  }

  return (
    <form
      id={id}
      noValidate
      onSubmit={event => {
        const formElement = event.currentTarget;
        return form.handleSubmit(values => submitValues(values, formElement))(event);
      }}>
      <Stack>
        {formError && (
          <div ref={scrollIntoView}>
            <Banner tone="danger">{formError}</Banner>
          </div>
        )}
        {children}
      </Stack>
    </form>
  );
}
