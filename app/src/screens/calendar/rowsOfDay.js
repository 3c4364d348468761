import { CareEventRow } from '../care/log/CareEventRow.js';
import { EntryRow } from '../diary/EntryRow.js';
import { AppointmentRow, GivenDoseRow } from './VaccineRows.js';

/** A row for each of a day's records. Care comes last, as there is so much of it. */
export const rowsOfDay = (day) => [
  ...day.appointments.map((appointment) => (
    <AppointmentRow key="appointment" appointment={appointment} />
  )),
  ...day.doses.map((dose) => <GivenDoseRow key={dose.id} dose={dose} />),
  ...day.entries.map((entry) => <EntryRow key={entry.id} entry={entry} />),
  ...day.careEvents.map((event) => <CareEventRow key={event.id} event={event} date={day.date} />),
];
