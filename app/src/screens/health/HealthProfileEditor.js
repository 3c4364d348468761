import { formValues } from '@hibinoki/domain';
import { EditorScreen, HistoryLine, SlotGate } from '../../components/index.js';
import { useHealthProfileEditor } from '../../hooks/useHealthProfile.js';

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
export const HealthProfileEditor = (props) => (
  <SlotGate type="healthProfile" slot={{ childId: props.childId }} title={props.title}>
    {(profile) => <ProfileForm {...props} profile={profile} />}
  </SlotGate>
);
