import { DoctorScreen } from './DoctorScreen.js';
import { HealthNotesScreen } from './HealthNotesScreen.js';

export { DoctorLink } from './DoctorLink.js';
export { useDoctorNotices } from './useDoctorNotices.js';

export const doctorScreens = {
  inTabs: { Doctor: DoctorScreen },
  full: { HealthNotes: HealthNotesScreen },
};
