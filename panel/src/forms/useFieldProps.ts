import {
  type Control,
  type ControllerRenderProps,
  type FieldPath,
  type FieldValues,
  useController,
} from 'react-hook-form';

export interface FieldBinding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** The props of a Mantine input, with `control` and `name` in place of its value. */
export type FieldProps<
  Values extends FieldValues,
  Output,
  InputProps,
> = FieldBinding<Values, Output> &
  Omit<InputProps, 'name' | 'value' | 'onChange' | 'error'>;

/** Return the props that bind a Mantine input to the field `name`. */
export function useFieldProps<Values extends FieldValues, Output>(
  control: Control<Values, unknown, Output>,
  name: FieldPath<Values>,
): ControllerRenderProps & { error?: string } {
  const { field, fieldState } = useController({ control, name });
  return { ...field, error: fieldState.error?.message };
}
