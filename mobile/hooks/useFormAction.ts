import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';

import { useAction } from './useAction';

/** A form that a schema checks, and the action that takes its cleaned values. */
export function useFormAction<Typed extends FieldValues, Cleaned, Result>(options: {
  schema: z.ZodType<Cleaned, Typed>;
  initial: NoInfer<Typed>;
  work: (values: Cleaned) => Promise<Result>;
  onDone?: (result: Result) => void;
}) {
  'use no memo'; // react-hook-form changes its state in place, which the React Compiler can't see.
  const form = useForm<Typed, unknown, Cleaned>({
    resolver: zodResolver(options.schema),
    defaultValues: options.initial as DefaultValues<Typed>,
  });
  const { run, busy, succeeded, error, reset } = useAction(options.work, {
    onDone: options.onDone,
  });
  const submit = () => void form.handleSubmit((values) => run(values), reset)();
  return { ...form, submit, busy, error, dirty: form.formState.isDirty, saved: succeeded };
}
