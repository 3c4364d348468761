import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useOneAtATime } from './useOneAtATime.js';

/**
 * A form that checks its values against a schema from the domain, then calls `save`. A refusal
 * shows under the fields that it names, or else above the button. `fill` sets fields as if they
 * were typed; `save` gets it after the input.
 */
export function useEditor({ schema, values, save }) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues: values });

  function fill(fields) {
    for (const [name, value] of Object.entries(fields)) {
      form.setValue(name, value, { shouldDirty: true });
    }
  }

  async function saveOrShowFaults(input) {
    try {
      await save(input, fill);
    } catch (error) {
      const shown = Object.entries(error.fields ?? {}).filter(
        ([name]) => form.getValues(name) !== undefined,
      );
      for (const [name, message] of shown) form.setError(name, { message }, { shouldFocus: true });
      if (shown.length === 0) form.setError('root', { message: error.code ?? 'general' });
    }
  }

  return { form, fill, submit: useOneAtATime(() => form.handleSubmit(saveOrShowFaults)()) };
}
