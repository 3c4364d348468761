import { mouthOf } from '@hibinoki/domain';
import { useFamily } from './useFamily.js';
import { useRecords } from './useRecords.js';

/** A query for the open child's teeth. */
export const useMouth = () =>
  useRecords({ type: 'tooth', parentId: useFamily().child.id }, { select: mouthOf });
