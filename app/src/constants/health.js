export const VACCINE_LOOK = { icon: 'needle', tone: 'blue' };
export const VISIT_LOOK = { icon: 'stethoscope', tone: 'teal' };
export const CLINIC_LOOK = { icon: 'hospital-building', tone: 'teal' };
export const DOCTOR_LOOK = { icon: 'clipboard-pulse-outline', tone: 'rose' };
