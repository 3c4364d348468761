import { CareEventRow } from '../care/log/CareEventRow.js';
import { EntryRow } from '../diary/EntryRow.js';
import { MeasurementRow } from '../growth/index.js';
import { HandbookRecordRow } from '../handbook/index.js';
import { ToothRow } from '../teeth/index.js';
import { VisitRow } from '../visits/index.js';
import { FollowUpRow } from './FollowUpRow.js';
import { AppointmentRow, GivenDoseRow } from './VaccineRows.js';

/** A row for each of a day's records. Care comes last, as there is so much of it. */
export const rowsOfDay = (day) => [
  ...day.appointments.map((appointment) => (
    <AppointmentRow key="appointment" appointment={appointment} />
  )),
  ...day.doses.map((dose) => <GivenDoseRow key={dose.id} dose={dose} />),
  ...day.followUps.map((visit) => <FollowUpRow key={visit.id} visit={visit} />),
  ...day.visits.map((visit) => <VisitRow key={visit.id} visit={visit} />),
  ...day.handbookRecords.map((record) => <HandbookRecordRow key={record.id} record={record} />),
  ...day.teeth.map((tooth) => <ToothRow key={tooth.id} tooth={tooth} date={day.date} />),
  ...day.measurements.map((one) => <MeasurementRow key={one.id} measurement={one} />),
  ...day.entries.map((entry) => <EntryRow key={entry.id} entry={entry} />),
  ...day.careEvents.map((event) => <CareEventRow key={event.id} event={event} date={day.date} />),
];
