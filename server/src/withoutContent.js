/** An error as it may be logged. Its message and detail can quote what a family wrote. */
export const withoutContent = ({ name, code, constraint, message, stack = '' }) => ({
  name,
  code,
  constraint,
  frames: stack.replace(message, '').match(/(?<=^ {4}at ).*/gm),
});
