import { CardList, Row } from '../../components/index.js';
import { useCareNotices } from '../care/index.js';
import { useDiaryNotices } from '../diary/index.js';
import { useDoctorNotices } from '../doctor/index.js';
import { useInviteNotices } from '../family/index.js';
import { useHandbookNotices } from '../handbook/index.js';
import { usePermissionNotices } from '../reminders/index.js';
import { useVaccineNotices } from '../vaccines/index.js';
import { useVisitNotices } from '../visits/index.js';

/** What is due or new. Each feature's hook gives its rows, as Row's props with a `key`. */
export const NoticesCard = () => {
  const notices = [
    useDoctorNotices(),
    useCareNotices(),
    useVisitNotices(),
    useVaccineNotices(),
    useHandbookNotices(),
    useDiaryNotices(),
    usePermissionNotices(),
    useInviteNotices(),
  ].flat();
  if (notices.length === 0) return null;
  return (
    <CardList>
      {notices.map(({ key, ...row }) => (
        <Row key={key} {...row} />
      ))}
    </CardList>
  );
};
