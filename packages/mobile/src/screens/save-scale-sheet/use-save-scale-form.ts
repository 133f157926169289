import {
  collectNameKeys,
  createUniqueName,
  findDraftSourceScale,
  findNameError,
  normalizeName,
  type NameErrorCode,
  type StudioData,
} from '@kleisma/core';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useDiscardGuard } from '../../hooks/use-discard-guard';
import { useShowMyScales } from '../../hooks/use-show-my-scales';
import { useToast } from '../../hooks/use-toast';
import { i18n } from '../../locales/i18n';
import { useSaveDraft } from './use-save-draft';

type FieldName = 'name' | 'tradition';
type FormValues = Record<FieldName, string>;
type FormErrors = Record<FieldName, NameErrorCode | null>;

interface SaveScaleForm {
  values: FormValues;
  errors: FormErrors;
  changeValue: (fieldName: FieldName, text: string) => void;
  submitForm: () => Promise<void>;
}

function getInitialValues(data: StudioData): FormValues {
  const sourceScale = findDraftSourceScale(data);
  if (sourceScale === null) return { name: '', tradition: '' };
  const copyName = i18n.t('copyName', { name: sourceScale.name });
  return {
    name: sourceScale.builtIn
      ? createUniqueName(copyName, collectNameKeys(data.userScales.values()))
      : sourceScale.name,
    tradition: sourceScale.tradition ?? '',
  };
}

function findFormErrors(values: FormValues, data: StudioData): FormErrors {
  const usedNameKeys = collectNameKeys(data.userScales.values(), data.draft.sourceScaleId);
  const hasTradition = normalizeName(values.tradition) !== '';
  return {
    name: findNameError(values.name, usedNameKeys),
    tradition: hasTradition ? findNameError(values.tradition, new Set()) : null,
  };
}

/** `data` is the stored data when the sheet opened. Closing with typed text asks first. */
export function useSaveScaleForm(data: StudioData): SaveScaleForm {
  const { t } = useTranslation('galaxy');
  const saveDraft = useSaveDraft();
  const showMyScales = useShowMyScales();
  const showToast = useToast();
  const [initialValues] = useState(() => getInitialValues(data));
  const [values, setValues] = useState(initialValues);
  const [errors, setErrors] = useState<FormErrors>({ name: null, tradition: null });
  // Blocks a second press of Save, which would save the emptied draft.
  const isSubmitted = useRef(false);

  const hasTypedText =
    values.name !== initialValues.name || values.tradition !== initialValues.tradition;
  const disableDiscardGuard = useDiscardGuard(hasTypedText, t('save.discardMessage'));

  function changeValue(fieldName: FieldName, text: string): void {
    setValues({ ...values, [fieldName]: text });
    setErrors({ ...errors, [fieldName]: null });
  }

  async function submitForm(): Promise<void> {
    const formErrors = findFormErrors(values, data);
    setErrors(formErrors);
    if (isSubmitted.current || formErrors.name || formErrors.tradition) return;

    isSubmitted.current = true;
    Keyboard.dismiss();
    const savedScale = await saveDraft({
      name: normalizeName(values.name),
      tradition: normalizeName(values.tradition) || null,
    });
    isSubmitted.current = savedScale !== null;
    if (savedScale === null) return;
    disableDiscardGuard();
    showMyScales(savedScale.id);
    showToast(t('save.saved', { name: savedScale.name }), 'success');
  }

  return { values, errors, changeValue, submitForm };
}
