export const clinicScreens = {};
export const ClinicsTile = () => null;
