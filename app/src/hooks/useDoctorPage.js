import { daysAroundVisit, lastDays } from '@hibinoki/domain';
import { readDoctorPage, readFeverCourse } from '../services/readDoctorPage.js';
import { useNow, useToday } from './useClock.js';
import { useFamily } from './useFamily.js';
import { useLocalQuery } from './useRecords.js';

/** All that the doctor's page shows of the open child's last `span` days, read in one go. */
export function useDoctorPage(span) {
  const { child, timeZone } = useFamily();
  const asked = {
    childId: child.id,
    range: { ...lastDays(span, useToday()), timeZone },
    now: useNow(),
  };
  return useLocalQuery({
    key: ['doctorPage', asked],
    types: ['careEvent', 'healthProfile', 'measurement', 'handbookRecord', 'visit', 'dose'],
    keepPrevious: true,
    read: (records) => readDoctorPage(records, asked),
  });
}

export function useFeverAround(visit) {
  const range = { ...daysAroundVisit(visit, useToday()), timeZone: useFamily().timeZone };
  return useLocalQuery({
    key: ['fever', visit.childId, range],
    types: ['careEvent'],
    read: (records) => readFeverCourse(records, visit.childId, range),
  }).data;
}
