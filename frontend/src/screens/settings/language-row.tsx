import {
  currentLanguage,
  LANGUAGE_NAMES,
  LANGUAGES,
  t,
  type Language,
} from '@flatmate/core';
import { useState, type ReactNode } from 'react';
import { Card, Chevron } from '../../components';
import { OptionSheet } from '../../components/form/select-field';
import { showError } from '../../feedback/toast';
import {
  chooseLanguage,
  chosenLanguage,
  deviceLanguage,
} from '../../session/language';

function choose(language: Language | null): void {
  if (language === chosenLanguage()) return;
  chooseLanguage(language).catch(() =>
    showError(t('That language could not be loaded. Check your connection.')),
  );
}

export function LanguageRow(): ReactNode {
  const [isChoosing, setChoosing] = useState(false);
  return (
    <>
      <Card
        icon="translate"
        title={t('Language')}
        subtitle={LANGUAGE_NAMES[currentLanguage()]}
        right={<Chevron />}
        onPress={() => setChoosing(true)}
      />
      {isChoosing && (
        <OptionSheet<Language | null>
          title={t('Language')}
          options={[
            {
              value: null,
              label: t('Same as this device'),
              detail: LANGUAGE_NAMES[deviceLanguage()],
            },
            ...LANGUAGES.map((value) => ({
              value,
              label: LANGUAGE_NAMES[value],
            })),
          ]}
          value={chosenLanguage()}
          onChange={choose}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
