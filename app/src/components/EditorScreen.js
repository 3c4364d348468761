import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useLeaveGuard } from '../hooks/useLeaveGuard.js';
import { useIsPreparingPhotos } from '../hooks/usePhotoPicker.js';
import { DeleteButton } from './DeleteButton.js';
import { DraftBanner } from './DraftBanner.js';
import { FormScreen } from './FormScreen.js';

/**
 * A FormScreen that closes once it has saved, and asks before closing with edits that neither a
 * record nor a draft holds. `deletion` is a DeleteButton's props, for someone who may delete it.
 */
export const EditorScreen = ({ editor, button, deletion, children, ...header }) => {
  const navigation = useNavigation();
  const { isDirty, isSubmitSuccessful } = useFormState({ control: editor.form.control });
  const [isDeleted, setIsDeleted] = useState(false);
  const isDone = isSubmitSuccessful || isDeleted;
  const isPreparingPhotos = useIsPreparingPhotos();
  const waiting = (isDone || isPreparingPhotos) && { isBusy: true };

  useLeaveGuard(!isDone && (isPreparingPhotos || (isDirty && !editor.draft?.isKept)));
  useEffect(() => {
    if (isDone && navigation.isFocused()) navigation.goBack();
  }, [isDone, navigation]);

  return (
    <FormScreen editor={editor} button={{ ...button, ...waiting }} {...header}>
      {editor.draft && <DraftBanner draft={editor.draft} />}
      {children}
      {deletion && <DeleteButton {...deletion} onDeleted={() => setIsDeleted(true)} />}
    </FormScreen>
  );
};
