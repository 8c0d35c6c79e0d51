import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { object } from 'yup';

/** A yup test from one of the shared rules, which gives `{field: message}` for the form's values. */
export const byRule =
  errorsOf =>
  (_, { parent, path, createError }) => {
    const message = errorsOf(parent)[path];
    return !message || createError({ message });
  };

/** A react-hook-form whose fields are checked by `{name: yup schema}`. */
export const useCheckedForm = (fields, defaultValues) =>
  useForm({ resolver: yupResolver(object(fields)), defaultValues });
