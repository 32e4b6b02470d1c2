import {
  addCustomBlock,
  parseCustomBlockName,
  parseParameterName,
  updateCustomBlock,
} from '@glowsmith/engine/blocks/edits/customBlockEdits';
import { createId } from '@glowsmith/engine/project/primitives';
import type { CustomBlockRecord } from '@glowsmith/engine/project/records/blocks';
import {
  CUSTOM_PARAMETER_TYPES,
  CUSTOM_RETURN_TYPES,
} from '@glowsmith/engine/project/records/blocks';
import type { ReactElement } from 'react';
import { Controller, useFieldArray, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '~/atoms/Button';
import { Card } from '~/atoms/Card';
import { IconButton } from '~/atoms/IconButton';
import { TextField } from '~/atoms/TextField';
import { ModalSheet } from '~/components/overlays/ModalSheet';
import { OptionRow } from '~/components/properties/OptionRow';
import { useProjectSession } from '~/contexts/ProjectContext';
import { useApplyEdit } from '~/hooks/useApplyEdit';
import { useDiscardQuestion } from '~/hooks/useDiscardQuestion';
import { useErrorText } from '~/hooks/useErrorText';
import { useTranslator } from '~/hooks/useTranslator';
import { blockEditorMessages } from '~/locales/blocks';
import { commonMessages } from '~/locales/common';

type SignatureForm = Pick<CustomBlockRecord, 'name' | 'params' | 'returnType'>;

interface CustomBlockSheetProps {
  customBlockId?: string;
  onClose(customBlockId: string | null): void;
}

export function CustomBlockSheet({ customBlockId, onClose }: CustomBlockSheetProps): ReactElement {
  const translate = useTranslator(blockEditorMessages);
  const translateCommon = useTranslator(commonMessages);
  const { store } = useProjectSession();
  const applyEdit = useApplyEdit();
  const getErrorText = useErrorText();
  const confirmDiscard = useDiscardQuestion();
  const {
    name = '',
    params = [],
    returnType = null,
  } = store.findRecord('customBlock', customBlockId ?? null) ?? {};
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm<SignatureForm>({ defaultValues: { name, params, returnType } });
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'params',
    keyName: 'fieldKey',
  });

  function findErrorText(parse: () => void): string | undefined {
    try {
      parse();
      return undefined;
    } catch (error) {
      return getErrorText(error);
    }
  }

  const saveSignature = handleSubmit((signature) => {
    const id = applyEdit((transaction) => {
      if (!customBlockId) return addCustomBlock(transaction, signature).id;
      updateCustomBlock(transaction, customBlockId, signature);
      return customBlockId;
    });
    if (id) onClose(id);
  });

  async function cancel(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onClose(null);
  }

  return (
    <ModalSheet
      title={translate(customBlockId ? 'customBlock' : 'newCustomBlock')}
      onClose={cancel}
      footer={
        <Button
          variant="filled"
          label={translateCommon(customBlockId ? 'save' : 'create')}
          onPress={saveSignature}
        />
      }
    >
      <Controller
        control={control}
        name="name"
        rules={{
          validate: (text) => findErrorText(() => parseCustomBlockName(store, text, customBlockId)),
        }}
        render={({ field, fieldState }) => (
          <TextField
            label={translateCommon('name')}
            autoFocus={!customBlockId}
            value={field.value}
            onChangeText={field.onChange}
            errorText={fieldState.error?.message}
          />
        )}
      />
      {fields.map(({ fieldKey }, index) => (
        <Card key={fieldKey}>
          <View style={styles.parameter}>
            <Controller
              control={control}
              name={`params.${index}.name`}
              rules={{
                validate: (_, form) => findErrorText(() => parseParameterName(form.params, index)),
              }}
              render={({ field, fieldState }) => (
                <TextField
                  label={translate('parameterName', { position: index + 1 })}
                  autoCapitalize="none"
                  value={field.value}
                  onChangeText={field.onChange}
                  errorText={fieldState.error?.message}
                  trailing={
                    <IconButton
                      icon="trash"
                      color="mutedText"
                      accessibilityLabel={translateCommon('remove')}
                      onPress={() => remove(index)}
                    />
                  }
                />
              )}
            />
            <Controller
              control={control}
              name={`params.${index}.type`}
              render={({ field }) => (
                <OptionRow
                  label={translate('valueKind')}
                  options={CUSTOM_PARAMETER_TYPES.map((value) => ({
                    value,
                    label: translate(value),
                  }))}
                  value={field.value}
                  onChange={field.onChange}
                />
              )}
            />
          </View>
        </Card>
      ))}
      <Button
        label={translate('addParameter')}
        icon="plus"
        onPress={() => append({ id: createId(), name: '', type: 'number' })}
      />
      <Controller
        control={control}
        name="returnType"
        render={({ field }) => (
          <OptionRow
            label={translate('result')}
            options={[
              { value: 'none', label: translateCommon('none') },
              ...CUSTOM_RETURN_TYPES.map((value) => ({ value, label: translate(value) })),
            ]}
            value={field.value ?? 'none'}
            onChange={(value) => field.onChange(value === 'none' ? null : value)}
          />
        )}
      />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({ parameter: { gap: 6 } });
