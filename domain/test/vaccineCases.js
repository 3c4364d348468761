export const born = (birthDate) => ({ id: 'hana', status: 'born', sex: 'f', birthDate });

export const nameOf = ({ vaccineCode, doseNo }) => `${vaccineCode} ${doseNo}`;

/** Rows from `{ 'pcv 1': '2025-03-10', 'pcv 2': 'plan 2025-04-07', 'bcg 1': 'skip' }`. */
export const dosesFrom = (recorded) =>
  Object.entries(recorded).map(([name, state]) => {
    const [vaccineCode, doseNo] = name.split(' ');
    return {
      childId: 'hana',
      vaccineCode,
      doseNo: Number(doseNo),
      plannedOn: state.match(/^plan (.+)/)?.[1] ?? null,
      plannedTime: null,
      clinicId: null,
      doneOn: state.match(/^\d.+/)?.[0] ?? null,
      lot: null,
      skipped: state === 'skip',
      version: 7,
    };
  });
