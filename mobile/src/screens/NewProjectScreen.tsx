import { findProjectNameError } from '@glowsmith/engine/project/createProject';
import type { Dimension, Orientation, ScriptMode } from '@glowsmith/engine/project/primitives';
import { DIMENSIONS, ORIENTATIONS, SCRIPT_MODES } from '@glowsmith/engine/project/primitives';
import type { ProjectTemplate } from '@glowsmith/engine/templates/ProjectTemplate';
import { PROJECT_TEMPLATES } from '@glowsmith/engine/templates/projectTemplates';
import type { ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { Button } from '~/atoms/Button';
import type { IconName } from '~/atoms/Icon';
import { SegmentedControl } from '~/atoms/SegmentedControl';
import { TextField } from '~/atoms/TextField';
import { Columns } from '~/components/Columns';
import { Screen } from '~/components/Screen';
import { Section } from '~/components/Section';
import { useToast } from '~/contexts/ToastContext';
import { useDiscardConfirmation } from '~/hooks/useDiscardConfirmation';
import { useErrorText } from '~/hooks/useErrorText';
import { useProjectList } from '~/hooks/useProjectList';
import { useTranslator } from '~/hooks/useTranslator';
import { homeMessages } from '~/locales/home';
import { newProjectMessages } from '~/locales/newProject';
import { projectOptionMessages } from '~/locales/projectOptions';
import { listProjectNames } from '~/views/home/projectNames';
import { DEFAULT_NEW_PROJECT_FORM } from '~/views/newProject/newProjectForm';
import { TemplatePicker } from '~/views/newProject/TemplatePicker';
import { useCreateProject } from '~/views/newProject/useCreateProject';

type ProjectOption = Dimension | ScriptMode | Orientation;

const OPTION_ICONS: Partial<Record<ProjectOption, IconName>> = {
  '2d': 'square',
  '3d': 'box',
  blocks: 'puzzle',
  portrait: 'rectangle-vertical',
  landscape: 'rectangle-horizontal',
};

export function NewProjectScreen(): ReactElement {
  const translate = useTranslator(newProjectMessages);
  const translateHome = useTranslator(homeMessages);
  const getErrorText = useErrorText();
  const { showError } = useToast();
  const createProject = useCreateProject();
  const takenNames = listProjectNames(useProjectList().data ?? []);
  const { control, handleSubmit, setValue, formState } = useForm({
    defaultValues: DEFAULT_NEW_PROJECT_FORM,
  });
  const [name, dimension, scriptMode, orientation, templateKey] = useWatch({
    control,
    name: ['name', 'dimension', 'scriptMode', 'orientation', 'templateKey'],
  });
  const template = PROJECT_TEMPLATES.find(({ key }) => key === templateKey);
  const submitForm = handleSubmit((form) => createProject(form).catch(showError));
  useDiscardConfirmation(name.trim() !== '' && !formState.isSubmitting);

  function validateName(candidateName: string): string | true {
    const error = findProjectNameError(candidateName, takenNames);
    return error ? getErrorText(error) : true;
  }

  function selectDimension(selectedDimension: Dimension): void {
    setValue('dimension', selectedDimension);
    if (selectedDimension !== dimension) setValue('templateKey', null);
  }

  function selectTemplate(selectedTemplate: ProjectTemplate | null): void {
    setValue('templateKey', selectedTemplate?.key ?? null);
    if (!selectedTemplate) return;
    setValue('orientation', selectedTemplate.orientation);
    if (!selectedTemplate.scriptModes.includes(scriptMode))
      setValue('scriptMode', selectedTemplate.scriptModes[0]);
  }

  return (
    <Screen
      isWide
      title={translateHome('newProject')}
      footer={
        <Button
          variant="primary"
          label={translate('create')}
          isBusy={formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <Columns
        start={
          <>
            <Controller
              control={control}
              name="name"
              rules={{ validate: validateName }}
              render={({ field, fieldState }) => (
                <TextField
                  ref={field.ref}
                  label={translate('name')}
                  placeholder={translate('namePlaceholder')}
                  value={field.value}
                  onChangeText={field.onChange}
                  onBlur={field.onBlur}
                  errorText={fieldState.error?.message}
                  enterKeyHint="done"
                />
              )}
            />
            <OptionField
              label={translate('dimension')}
              options={DIMENSIONS}
              value={dimension}
              onChange={selectDimension}
            />
            <OptionField
              label={translate('scriptMode')}
              options={SCRIPT_MODES.filter((mode) => template?.scriptModes.includes(mode) ?? true)}
              value={scriptMode}
              onChange={(mode) => setValue('scriptMode', mode)}
            />
            <OptionField
              label={translate('orientation')}
              options={template ? [template.orientation] : ORIENTATIONS}
              value={orientation}
              onChange={(option) => setValue('orientation', option)}
            />
          </>
        }
        end={
          <Section title={translate('startWith')}>
            <TemplatePicker
              dimension={dimension}
              selectedKey={templateKey}
              onSelect={selectTemplate}
            />
          </Section>
        }
      />
    </Screen>
  );
}

interface OptionFieldProps<Value> {
  label: string;
  options: readonly Value[];
  value: Value;
  onChange(value: Value): void;
}

function OptionField<Value extends ProjectOption>({
  label,
  options,
  value,
  onChange,
}: OptionFieldProps<Value>): ReactElement {
  const translateOption = useTranslator(projectOptionMessages);
  return (
    <View style={styles.field}>
      <AppText variant="captionStrong" color="mutedText">
        {label}
      </AppText>
      <SegmentedControl
        accessibilityLabel={label}
        value={value}
        onChange={onChange}
        options={options.map((option) => ({
          value: option,
          label: translateOption(option),
          icon: OPTION_ICONS[option],
        }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
