import { Refusal } from '@hibinoki/domain';

const FRAME = /^ {4}at .+:\d+:\d+\)?$/gm;
const KIND = /^(\w*Error|ERR_[A-Z_]+)$/;

/** An error's kind and stack frames. Its message and other fields can quote what a family wrote. */
function withoutContent(thrown) {
  const { name, code, message, stack = '' } = thrown instanceof Error ? thrown : {};
  const kind = [name, code].filter((part) => KIND.test(part)).join(' ') || 'Unknown';
  const frames = stack.replace(message, '').match(FRAME) ?? [];
  return Object.assign(new Error(kind), { stack: [`Error: ${kind}`, ...frames].join('\n') });
}

/** The only way by which anything reaches the crash reporter. */
export function createCrashReports(reporter) {
  const report = (error) => reporter.record(withoutContent(error));
  reporter.filterUncaught(withoutContent);

  return {
    report,
    identify: (user) => reporter.identify(user?.id ?? ''),

    /** `work`, reporting any failure that is no refusal before its caller deals with it. */
    watching: (work) => (input) =>
      work(input).catch((error) => {
        if (!(error instanceof Refusal)) report(error);
        throw error;
      }),
  };
}
