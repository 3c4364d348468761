import { formValues, healthProfilePost } from '@hibinoki/domain';
import { useDraftEditor } from './useDraftEditor.js';
import { useRecords } from './useRecords.js';

const type = 'healthProfile';
const onlyOne = ([profile = null]) => profile;

/** Its data is null until someone has filled in any of it. */
export const useHealthProfile = (childId) =>
  useRecords({ type, parentId: childId }, { select: onlyOne });

/** Edits one `part` of a child's profile: the fields in `blank`. */
export const useHealthProfileEditor = ({ childId, profile, part, schema, blank }) =>
  useDraftEditor({
    type,
    placeId: `${childId}/${part}`,
    schema,
    values: formValues(blank, profile ?? blank),
    seen: profile,
    fieldsOf: (input, seen) => healthProfilePost(childId, seen, input),
  });
