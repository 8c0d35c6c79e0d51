import { useController } from 'react-hook-form';
import { Field } from './Field';

/** Joins a field to a react-hook-form `form`. `as` is the kind of field, by default text. */
export function FormField({ form, name, as: Input = Field, ...props }) {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Input
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
