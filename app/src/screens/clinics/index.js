import { ChildCardsScreen } from './ChildCardsScreen.js';
import { ClinicEditorScreen } from './ClinicEditorScreen.js';
import { ClinicScreen } from './ClinicScreen.js';
import { ClinicsScreen } from './ClinicsScreen.js';

export { ChildCards } from './ChildCards.js';
export { ClinicField } from './ClinicField.js';
export { ClinicLink } from './ClinicRow.js';
export { ClinicsTile } from './ClinicsTile.js';
export { HelpLinesCard } from './HelpLinesCard.js';

export const clinicScreens = {
  inTabs: { Clinics: ClinicsScreen, Clinic: ClinicScreen },
  full: { ClinicEditor: ClinicEditorScreen, ChildCards: ChildCardsScreen },
};
