import type { ListingFormInput } from '@glowsmith/engine/store/listingRules';
import { CATEGORIES, LICENCES, listingFormSchema } from '@glowsmith/engine/store/listingRules';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { Controller } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Card } from '~/atoms/Card';
import type { TextFieldProps } from '~/atoms/TextField';
import { TextField } from '~/atoms/TextField';
import { OptionRow } from '~/components/properties/OptionRow';
import { useStoreSettings } from '~/hooks/store/storeQueries';
import { useFieldValidator } from '~/hooks/useFieldValidator';
import { useTranslator } from '~/hooks/useTranslator';
import { storeMessages } from '~/locales/store';

export type ListingFormValues = Required<ListingFormInput>;

export function ListingFields({ control }: { control: Control<ListingFormValues> }): ReactElement {
  const translate = useTranslator(storeMessages);
  const validateField = useFieldValidator();
  const currency = useStoreSettings().data?.currency;

  function renderTextField(
    name: 'title' | 'description' | 'price',
    fieldProps: Omit<TextFieldProps, 'value' | 'onChangeText'>,
  ): ReactElement {
    return (
      <Controller
        control={control}
        name={name}
        rules={{ validate: (value) => validateField(listingFormSchema.shape[name], value) ?? true }}
        render={({ field, fieldState }) => (
          <TextField
            {...fieldProps}
            ref={field.ref}
            value={field.value}
            errorText={fieldState.error?.message}
            onChangeText={field.onChange}
            onBlur={field.onBlur}
          />
        )}
      />
    );
  }

  function renderOptionField(
    name: 'category' | 'licence',
    values: typeof CATEGORIES | typeof LICENCES,
  ): ReactElement {
    const options = values.map((value) => ({ value, label: translate(value) }));
    return (
      <Controller
        control={control}
        name={name}
        render={({ field }) => (
          <OptionRow
            label={translate(name)}
            options={options}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
    );
  }

  return (
    <>
      {renderTextField('title', { label: translate('title') })}
      {renderTextField('description', { label: translate('description'), multiline: true })}
      {renderTextField('price', {
        label: currency ? translate('priceIn', { currency }) : translate('priceLabel'),
        helperText: translate('priceHint'),
        inputMode: 'decimal',
      })}
      <Card style={styles.options}>
        {renderOptionField('category', CATEGORIES)}
        {renderOptionField('licence', LICENCES)}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ options: { gap: 8 } });
