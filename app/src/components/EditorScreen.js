import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useLeaveGuard } from '../hooks/useLeaveGuard.js';
import { DeleteButton } from './DeleteButton.js';
import { FormScreen } from './FormScreen.js';

/**
 * A FormScreen that closes once it has saved, and asks before closing with unsaved edits.
 * `deletion` is a DeleteButton's props, for someone who may delete the record.
 */
export const EditorScreen = ({ editor, button, deletion, children, ...header }) => {
  const navigation = useNavigation();
  const { isDirty, isSubmitSuccessful } = useFormState({ control: editor.form.control });
  const [isDeleted, setIsDeleted] = useState(false);
  const isDone = isSubmitSuccessful || isDeleted;

  useLeaveGuard(isDirty && !isDone);
  useEffect(() => {
    if (isDone && navigation.isFocused()) navigation.goBack();
  }, [isDone, navigation]);

  return (
    <FormScreen editor={editor} button={{ ...button, ...(isDone && { isBusy: true }) }} {...header}>
      {children}
      {deletion && <DeleteButton {...deletion} onDeleted={() => setIsDeleted(true)} />}
    </FormScreen>
  );
};
