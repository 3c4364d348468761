import { CardList, Row } from '../../components/index.js';
import { useDiaryNotices } from '../diary/index.js';
import { useInviteNotices } from '../family/index.js';
import { useVaccineNotices } from '../vaccines/index.js';

/** What is due or new. Each feature's hook gives its rows, as Row's props with a `key`. */
export const NoticesCard = () => {
  const notices = [useVaccineNotices(), useDiaryNotices(), useInviteNotices()].flat();
  if (notices.length === 0) return null;
  return (
    <CardList>
      {notices.map(({ key, ...row }) => (
        <Row key={key} {...row} />
      ))}
    </CardList>
  );
};
