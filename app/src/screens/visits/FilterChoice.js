import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { AppDialog, Choice, ChoiceGroup } from '../../components/index.js';

/** Narrows a list to one of `options`, `[{ value, title }]`. A null `value` lets all through. */
export const FilterChoice = ({ label, options, value, onChange }) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const all = { value: null, title: t('visits.all') };
  const chosen = options.find((option) => option.value === value);
  if (options.length === 0) return null;

  const open = () => {
    Keyboard.dismiss();
    setIsOpen(true);
  };
  const choose = (option) => {
    setIsOpen(false);
    onChange(option.value);
  };

  return (
    <>
      <Choice
        role="button"
        icon="filter-variant"
        label={t('common.labelled', { label, value: (chosen ?? all).title })}
        title={chosen?.title ?? label}
        isChosen={Boolean(chosen)}
        onPress={open}
      />
      {isOpen && (
        <AppDialog title={label} onDismiss={() => setIsOpen(false)}>
          <ChoiceGroup label={label}>
            {[all, ...options].map((option) => (
              <Choice
                key={option.value ?? 'all'}
                title={option.title}
                isChosen={option.value === value}
                onPress={() => choose(option)}
              />
            ))}
          </ChoiceGroup>
        </AppDialog>
      )}
    </>
  );
};
