/** Those of `values` that a form has, as it holds them: null becomes its `blank` for that field. */
export const formValues = (blank, values) =>
  Object.fromEntries(
    Object.keys(blank)
      .filter((name) => name in values)
      .map((name) => [name, values[name] ?? blank[name]]),
  );
