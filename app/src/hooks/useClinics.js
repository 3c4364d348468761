import { clinicNamed } from '@hibinoki/domain';
import { useMemo } from 'react';
import { useAccount } from './useAccount.js';
import { useFamily } from './useFamily.js';
import { useRecords } from './useRecords.js';
import { useWrites } from './useWrites.js';

/** The open family's `clinics`, oldest first, with `clinicOf(id)` and the query behind them. */
export function useClinics() {
  const query = useRecords({ type: 'clinic', familyId: useFamily().family.id });
  const { data } = query;
  const known = useMemo(() => {
    const clinics = data ?? [];
    return { clinics, clinicOf: (clinicId) => clinics.find(({ id }) => id === clinicId) };
  }, [data]);
  return { query, ...known };
}

/** `withClinic(form)`: the form with a `clinicId` for any clinic named in it, added if it is new. */
export function useClinicChoice() {
  const { localCopy } = useAccount();
  const familyId = useFamily().family.id;
  const { create } = useWrites('clinic');

  return async ({ newClinicName: name, ...form }) => {
    if (!name) return form;
    const clinics = await localCopy.read((records) => records.list({ type: 'clinic', familyId }));
    const { id } = clinicNamed(clinics, name) ?? (await create({ familyId, name }));
    return { ...form, clinicId: id };
  };
}
