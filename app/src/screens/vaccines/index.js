import { AppointmentEditorScreen } from './AppointmentEditorScreen.js';
import { AppointmentScreen } from './AppointmentScreen.js';
import { CopyDosesScreen } from './CopyDosesScreen.js';
import { CustomVaccineScreen } from './CustomVaccineScreen.js';
import { DoseEditorScreen } from './DoseEditorScreen.js';
import { MarkDoneScreen } from './MarkDoneScreen.js';
import { VaccinationsScreen } from './VaccinationsScreen.js';

export { useVaccineNotices } from './useVaccineNotices.js';
export { VaccinationsTile } from './VaccinationsTile.js';

export const vaccineScreens = {
  inTabs: { Vaccinations: VaccinationsScreen, Appointment: AppointmentScreen },
  full: {
    AppointmentEditor: AppointmentEditorScreen,
    CopyDoses: CopyDosesScreen,
    CustomVaccine: CustomVaccineScreen,
    DoseEditor: DoseEditorScreen,
    MarkDone: MarkDoneScreen,
  },
};
