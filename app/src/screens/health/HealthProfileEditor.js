import { formValues } from '@hibinoki/domain';
import { EditorScreen, HistoryLine, QueryState, ScreenFrame } from '../../components/index.js';
import { useHealthProfile, useHealthProfileEditor } from '../../hooks/useHealthProfile.js';

const ProfileForm = ({ title, children, ...form }) => {
  const { profile, blank } = form;
  const editor = useHealthProfileEditor(form);
  // The rest of the profile has a screen of its own, which tells of its own edits.
  const history = profile?.history.filter(({ fields }) => fields.some((name) => name in blank));

  return (
    <EditorScreen {...{ title, editor }}>
      {children}
      {profile && (
        <HistoryLine
          type="healthProfile"
          record={{ ...profile, history }}
          onRestore={(replaced) => editor.fill(formValues(blank, replaced))}
        />
      )}
    </EditorScreen>
  );
};

/** A screen with a `title` around the fields of a `useHealthProfileEditor`. */
export const HealthProfileEditor = (props) => {
  const query = useHealthProfile(props.childId);
  if (query.data !== undefined) return <ProfileForm {...props} profile={query.data} />;
  return (
    <ScreenFrame title={props.title}>
      <QueryState query={query} />
    </ScreenFrame>
  );
};
