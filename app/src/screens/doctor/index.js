import { DoctorScreen } from './DoctorScreen.js';
import { HealthNotesScreen } from './HealthNotesScreen.js';
import { WeighingScreen } from './WeighingScreen.js';

export { DoctorLink } from './DoctorLink.js';
export { useDoctorNotices } from './useDoctorNotices.js';

export const doctorScreens = {
  inTabs: { Doctor: DoctorScreen },
  full: { HealthNotes: HealthNotesScreen, Weighing: WeighingScreen },
};
