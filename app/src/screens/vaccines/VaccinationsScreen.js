import { dosesIn, isAwaited } from '@hibinoki/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ChildLine,
  QueryState,
  RoundButton,
  ScreenFrame,
  ScreenScroll,
  Segments,
  ZoneNote,
} from '../../components/index.js';
import { useFamily } from '../../hooks/useFamily.js';
import { useVaccinations } from '../../hooks/useVaccinations.js';
import { PermissionBanner } from '../reminders/index.js';
import { AddVaccineDialog } from './AddVaccineDialog.js';
import { BeforeBirth } from './BeforeBirth.js';
import { DoneList } from './DoneList.js';
import { PendingList } from './PendingList.js';

const Lists = ({ vaccinations }) => {
  const { t } = useTranslation();
  const [tab, setTab] = useState('pending');
  const tabs = [
    { value: 'pending', title: t('vaccines.pending') },
    { value: 'done', title: t('vaccines.done', { count: dosesIn(vaccinations.given).length }) },
  ];
  return (
    <>
      <Segments label={t('vaccines.title')} options={tabs} value={tab} onChange={setTab} />
      {tab === 'pending' && <PermissionBanner />}
      {tab === 'pending' ? <PendingList {...vaccinations} /> : <DoneList {...vaccinations} />}
      <ZoneNote />
    </>
  );
};

export const VaccinationsScreen = () => {
  const { t } = useTranslation();
  const { child } = useFamily();
  const { query, vaccinations } = useVaccinations();
  const [isAdding, setIsAdding] = useState(false);
  const add = child.birthDate && (
    <RoundButton
      kind="filled"
      icon="plus"
      label={t('vaccines.add.title')}
      onPress={() => setIsAdding(true)}
    />
  );

  return (
    <ScreenFrame title={t('vaccines.title')} action={add}>
      <ScreenScroll>
        <ChildLine />
        {isAwaited(child) ? (
          <BeforeBirth dueDate={child.dueDate} />
        ) : (
          <QueryState query={query}>{() => <Lists vaccinations={vaccinations} />}</QueryState>
        )}
      </ScreenScroll>
      {isAdding && <AddVaccineDialog onDismiss={() => setIsAdding(false)} />}
    </ScreenFrame>
  );
};
