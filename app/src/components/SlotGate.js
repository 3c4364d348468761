import { addressWrite } from '@hibinoki/domain';
import { useRecord } from '../hooks/useRecords.js';
import { QueryState } from './QueryState.js';
import { ScreenScroll } from './ScreenBody.js';
import { ScreenFrame } from './ScreenFrame.js';

/** Draws the screen `children(record)` once a slot is read. The record of an unused slot is null. */
export const SlotGate = ({ type, slot, title, children }) => {
  const query = useRecord(type, addressWrite({ type, op: 'create', fields: slot }).id);
  if (query.data !== undefined) return children(query.data);
  return (
    <ScreenFrame title={title}>
      <ScreenScroll>
        <QueryState query={query} />
      </ScreenScroll>
    </ScreenFrame>
  );
};
