export const CARE_LOOK = {
  feed: { icon: 'baby-bottle', tone: 'amber' },
  diaper: { icon: 'diaper-outline', tone: 'green' },
  sleep: { icon: 'weather-night', tone: 'violet' },
  bath: { icon: 'bathtub', tone: 'teal' },
  temp: { icon: 'thermometer', tone: 'rose' },
  medicine: { icon: 'pill', tone: 'teal' },
};

export const HOUR_MARKS = [0, 6, 12, 18, 24];
