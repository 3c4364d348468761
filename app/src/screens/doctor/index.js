export const doctorScreens = {};
export const useDoctorNotices = () => [];
