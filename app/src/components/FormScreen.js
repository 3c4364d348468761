import { useState } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '../constants/theme.js';
import { errorText } from '../utils/errorText.js';
import { AppButton } from './AppButton.js';
import { Banner } from './Banner.js';
import { ScreenFrame, ScreenScroll } from './ScreenFrame.js';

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
        <View
          style={styles.foot}
          onLayout={({ nativeEvent }) => setFootHeight(nativeEvent.layout.height)}
        >
          {errors.root && (
            <Banner
              tone="red"
              icon="alert-circle-outline"
              text={errorText(t, { code: errors.root.message })}
            />
          )}
          <AppButton title={t('common.save')} isBusy={isSubmitting} onPress={submit} {...button} />
        </View>
      </KeyboardStickyView>
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  foot: { padding: SPACE.lg, paddingTop: SPACE.sm, gap: SPACE.sm },
});
