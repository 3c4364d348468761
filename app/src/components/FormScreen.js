import { useState } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '../constants/theme.js';
import { errorText } from '../utils/errorText.js';
import { AppButton } from './AppButton.js';
import { Banner } from './Banner.js';
import { ScreenScroll } from './ScreenBody.js';
import { ScreenFoot } from './ScreenFoot.js';
import { ScreenFrame } from './ScreenFrame.js';

/** The fields of a `useEditor`, with its `button` (AppButton's props) kept above the keyboard. */
export const FormScreen = ({ editor: { form, submit }, button, children, ...header }) => {
  const { t } = useTranslation();
  const { errors, isSubmitting } = useFormState({ control: form.control });
  const { bottom } = useSafeAreaInsets();
  const [footHeight, setFootHeight] = useState(0);

  return (
    <ScreenFrame {...header}>
      <FormProvider {...form}>
        <ScreenScroll as={KeyboardAwareScrollView} bottomOffset={footHeight + SPACE.xxl}>
          {children}
        </ScreenScroll>
      </FormProvider>
      <KeyboardStickyView offset={{ opened: bottom }}>
        <ScreenFoot onLayout={({ nativeEvent }) => setFootHeight(nativeEvent.layout.height)}>
          {errors.root && (
            <Banner
              tone="red"

              text={errorText(t, { code: errors.root.message })}
            />
          )}
          <AppButton title={t('common.save')} isBusy={isSubmitting} onPress={submit} {...button} />
        </ScreenFoot>
      </KeyboardStickyView>
    </ScreenFrame>
  );
};
