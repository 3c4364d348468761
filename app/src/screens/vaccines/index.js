export const vaccineScreens = {};
export const useVaccineNotices = () => [];
